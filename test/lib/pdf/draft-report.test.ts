import { draftReport } from '@/services/reports/publish';

jest.useFakeTimers();

/** A PDF that has just arrived, on a network that loses the answer to `prepare`. */
function newDraft() {
  const calls = [];
  async function call({ name }) {
    calls.push(name);
    if (name === 'prepare') await new Promise(() => {});
  }
  const upload = { path: 'path', firstTry: Promise.resolve(true), sent: async () => {} };
  return { calls, draft: draftReport({ call }, upload) };
}

test('a tap during the upload publishes without a call to prepare', async () => {
  const { calls, draft } = newDraft();
  await draft.publish({});
  expect(calls).toEqual(['publish']);
});

test('a lost answer holds a tap back for only a few seconds', async () => {
  const { calls, draft } = newDraft();
  await jest.advanceTimersByTimeAsync(0);
  draft.publish({});
  await jest.advanceTimersByTimeAsync(1000);
  expect(calls).toEqual(['prepare']);
  await jest.advanceTimersByTimeAsync(3000);
  expect(calls).toEqual(['prepare', 'publish']);
});
