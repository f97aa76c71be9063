import { serverTime } from '@/functions/core/firestore';
import { defineOperations } from '@/functions/core/operation';
import { bookingCalls } from '@/lib/bookings/contract';
import { AppError } from '@/lib/errors';

export const bookingOperations = defineOperations(bookingCalls, {
  withdraw: ({ bookingId }, actor) =>
    actor.transact([`bookings/${bookingId}`], async (tx, [record]) => {
      // Another account's booking is answered like one that is not there.
      if (!record?.exists || !actor.reaches(record.get('clientAccountId'))) {
        throw new AppError('not_found');
      }
      if (record.get('state') === 'withdrawn') return;
      if (record.get('state') === 'accepted') {
        const message = 'The laboratory has accepted it. Open the sample to ask for a change.';
        throw new AppError('conflict', message);
      }
      tx.update(record.ref, { state: 'withdrawn', withdrawnBy: actor.id, updatedAt: serverTime() });
    }),
});
