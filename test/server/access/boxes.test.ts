import { boxCalls } from '@/lib/bookings/boxes/contract';
import { closeApps } from '@/test/support/app';
import { CLIENTS, everyCaller, STAFF, whoMayCall } from '@/test/support/callers';
import { freshLab } from '@/test/support/lab';

afterAll(closeApps);

test('who may call boxes', async () => {
  expect(await whoMayCall(await everyCaller(await freshLab()), boxCalls)).toEqual({
    handOver: CLIENTS,
    moveToNextBox: CLIENTS,
    recountBox: CLIENTS,
    acceptBookings: STAFF,
    scan: STAFF,
    closeBox: STAFF,
  });
});
