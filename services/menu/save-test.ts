import { menuCalls } from '@/lib/menu/contract';
import type { LabTest } from '@/lib/menu/lab-test';
import type { Session } from '@/services/session/session';

/** `seen` is the test as the admin opened it, or null for a new one. */
export const saveTest = ({ call }: Session, test: LabTest, seen: LabTest | null) =>
  call(menuCalls.saveTest, { test, seen });
