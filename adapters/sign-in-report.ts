import { peopleCalls } from '@/lib/people/contract';
import type { Session } from '@/services/session/session';

export const sendSignInReport = ({ call }: Session) => call(peopleCalls.reportSignIn, {});
