import { serverTime } from '@/functions/core/firestore';
import { defineOperations } from '@/functions/core/operation';
import { followBoxes } from '@/functions/samples/box-count';
import { bookingCalls } from '@/lib/bookings/contract';
import { AppError } from '@/lib/errors';

export const bookingOperations = defineOperations(
  { withdraw: bookingCalls.withdraw },
  {
    async withdraw({ bookingId }, actor) {
      const boxId = await actor.transact([`bookings/${bookingId}`], async (tx, [record]) => {
        // Another account's booking is answered like one that is not there.
        if (!record?.exists || !actor.reaches(record.get('clientAccountId'))) {
          throw new AppError('not_found');
        }
        if (record.get('state') === 'accepted' || record.get('gaveWayTo')) {
          const message = 'The laboratory has accepted it. Open the sample to ask for a change.';
          throw new AppError('conflict', message);
        }
        if (record.get('state') === 'booked') {
          tx.update(record.ref, {
            state: 'withdrawn',
            withdrawnBy: actor.id,
            updatedAt: serverTime(),
          });
        }
        return record.get('boxId');
      });
      // Also on a repeat, since the earlier try may have ended before it came to the box.
      await followBoxes(actor, [{ boxId }]);
    },
  }
);
