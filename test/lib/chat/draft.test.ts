import { draftOf } from '@/services/chat/draft';
import { migratePhone } from '@/services/migration/migrate-phone';
import { frozenPhone } from '@/test/support/frozen';
import { openStored } from '@/test/support/stored-phone';

const mockSend = jest.fn();
jest.mock('@/services/chat/send', () => ({
  ...jest.requireActual('@/services/chat/send'),
  sendMessage: (_session, _accountId, draft) => mockSend(draft),
}));

test('what is typed or attached while Send waits stays for the next message', async () => {
  const { handset, user } = frozenPhone(1);
  await migratePhone(handset.storage);
  const { session } = await openStored(handset, user);
  const draft = draftOf(session, user.clientAccountId);

  await draft.change({ text: 'It is ready.', sampleId: null, sampleCode: null });
  const written = draft.get().value;
  await draft.change({ text: 'It is ready.As for', sampleId: 's2', sampleCode: 'LV-2' });
  await draft.send(undefined, false, { written, seenUpTo: 0 });

  expect(mockSend.mock.lastCall[0]).toMatchObject({ text: 'It is ready.', sampleId: null });
  expect(draft.get().value).toMatchObject({ text: 'As for', sampleId: 's2' });
});
