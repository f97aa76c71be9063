import { boxSchema } from '@/lib/bookings/boxes/box';
import { boxCalls } from '@/lib/bookings/boxes/contract';
import type { InputOf } from '@/lib/contract';
import { accountScope } from '@/services/live/account-scope';
import { liveStore } from '@/services/live/live-store';
import type { Session } from '@/services/session/session';

export const boxesOf = (session: Session) =>
  liveStore(session, {
    name: 'boxes',
    collection: 'boxes',
    scope: accountScope(session),
    schema: boxSchema,
    keep: 200,
  });

export const handOverBox = ({ call }: Session, input: InputOf<typeof boxCalls.handOver>) =>
  call(boxCalls.handOver, input);

export const moveToNextBox = ({ call }: Session, boxId: string, bookingId: string) =>
  call(boxCalls.moveToNextBox, { boxId, bookingId });
