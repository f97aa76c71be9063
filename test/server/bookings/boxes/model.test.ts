import { closeApps } from '@/test/support/app';
import { boxThroughFaults, storedAfterBox } from '@/test/support/box-faults';
import { freshLab } from '@/test/support/lab';

afterAll(closeApps);

test('30 bookings become exactly 30 samples, through drops, lost answers and restarts', async () => {
  const { met, box, stored } = await boxThroughFaults(await freshLab(), 30);
  expect(stored).toEqual(storedAfterBox(30));
  expect(box).toMatchObject({ count: 30, missing: 0, strangers: [] });
  expect(Object.keys(met)).toEqual(
    expect.arrayContaining(['dropped', 'answerLost', 'bookingAnswersLost', 'restart'])
  );
}, 300_000);
