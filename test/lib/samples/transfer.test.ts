import { recordHandover } from '@/lib/reports/changes';
import { leftBehind } from '@/lib/samples/moved-sample';
import { transferSample } from '@/lib/samples/transfer';
import { changed, MORNING, moved, newSample, published } from '@/test/support/sample';

const mobile = '+919876543210';
const ready = published(moved(newSample({ patientMobile: mobile }), 'receive'));
const send = { kind: 'send', actorId: 'priya', at: MORNING };
const sent = changed(ready, recordHandover(ready, send, [{ version: 1, mobile }]));

const moveTo = (sample, clientAccountId, kept = null) =>
  transferSample(sample, sample.timeline, {
    clientAccountId,
    kept,
    replaces: null,
    redraws: [],
  });
const withNewMobile = sample =>
  changed(sample, { set: { patientMobile: '+919123456789' }, event: { kind: 'edit' } });

test.each([
  ['nothing', 'report ready', sample => sample],
  ['its report', 'send the report again', sample => published(sample)],
  ['its mobile', 'send the report again', withNewMobile],
])('a sent sample that comes back with %s corrected says: %s', (_, state, correct) => {
  const away = correct(changed(sent, moveTo(sent, 'elsewhere')));
  expect(moveTo(away, sent.clientAccountId, leftBehind(sent, MORNING)).news).toMatchObject({
    title: `Moved back to your account: ${state}`,
    always: true,
  });
});
