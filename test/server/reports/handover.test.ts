import { addSample, transferSample } from '@/dev/lab/samples';
import {
  printReport,
  recordGivenByHand,
  sendToPatient,
  shareTogether,
} from '@/services/reports/handover';
import { handoverRecords } from '@/services/reports/handover-records';
import { closeApps, eventually, openApp, until } from '@/test/support/app';
import { freshLab } from '@/test/support/lab';
import { storedSample } from '@/test/support/tracking';

let lab, app, session, handset, sample, share;
const ready = () => addSample({ clientAccountId: lab.lakeview.id, steps: ['receive', 'publish'] });
const requestFor = (...samples) => ({ samples, plain: false, stillWanted: () => true });
const unsent = () => [...handset.storage.entries.keys()].filter(key => key.includes('/unsent/'));
const recorded = ({ id }, handovers, attention) =>
  eventually(async () => {
    expect(unsent()).toEqual([]);
    expect(await storedSample(id)).toMatchObject({ parts: [{ handovers }], attention });
  });
const SEND = { kind: 'send', version: 1, mobile: '+919876543210' };

beforeAll(async () => void (lab = await freshLab()));
beforeEach(async () => {
  sample = await ready();
  ({ session, handset } = app = await openApp(lab.client));
  share = jest.fn(async () => 'done');
  handset.device.sharing = { share, shareToChat: share, print: share };
});
afterEach(closeApps);

test('a send that the phone cannot vouch for is recorded only on the user’s word', async () => {
  const other = await ready();
  share.mockResolvedValue('unknown');
  await sendToPatient(session, requestFor(sample), 'WhatsApp');
  expect(share.mock.lastCall.slice(1)).toEqual([SEND.mobile, 'WhatsApp']);
  await sendToPatient(session, requestFor(other));
  expect(session.unsentCount()).toBe(2);

  const { unconfirmed, settle } = handoverRecords(session);
  await settle(unconfirmed.get(), unconfirmed.get().slice(0, 1));
  await recorded(sample, [SEND], null);
  await recorded(other, [], 'to_send');
});

test('a send of a PDF that a restore lost marks no other, and the rest of it is recorded', async () => {
  const [other, moved] = [await ready(), await ready()];
  const lostOn = (it, version) => ({
    ...it,
    parts: [{ ...it.parts[0], version, plainPath: `${it.parts[0].plainPath}-lost` }],
  });
  await transferSample(lab.agent, moved, lab.northside.id);
  await recordGivenByHand(session, lostOn(moved, 2));
  await recordGivenByHand(session, lostOn(sample, 1));
  await recordGivenByHand(session, {
    ...other,
    parts: [...other.parts, ...lostOn(other, 2).parts],
  });
  await recorded(other, [{ kind: 'by_hand', version: 1 }], null);
  await recorded(sample, [], 'to_send');
});

test('a kill with the share sheet open is asked about at the next start', async () => {
  await new Promise(opened => {
    share.mockImplementation(() => new Promise(opened));
    sendToPatient(session, requestFor(sample));
  });
  await app.kill();
  const { unconfirmed, settle } = handoverRecords((await openApp(lab.client, { handset })).session);
  await settle(await until(unconfirmed, reports => reports.length === 1));
  await recorded(sample, [SEND], null);
});

test('a phone that fills up during a send still records it, and then lets nothing go unnoted', async () => {
  share.mockImplementation(async () => {
    handset.storage.capacity = 0;
    return 'done';
  });
  await sendToPatient(session, requestFor(sample));
  await recorded(sample, [SEND], null);
  await expect(sendToPatient(session, requestFor(await ready()))).rejects.toThrow('out of space');
  expect(share).toHaveBeenCalledTimes(1);
});

test('an empty, cancelled or failed share leaves nothing behind', async () => {
  expect(await shareTogether(session, requestFor(), true)).toBe('cancelled');
  expect(share).not.toHaveBeenCalled();
  share.mockResolvedValueOnce('cancelled').mockRejectedValueOnce(new Error('no app'));
  await sendToPatient(session, requestFor(sample));
  await expect(sendToPatient(session, requestFor(sample))).rejects.toThrow('no app');
  expect([unsent(), session.unsentCount()]).toEqual([[], 0]);
});

test('reports shared together, or printed, are still to send unless the user says otherwise', async () => {
  const both = requestFor(sample, await ready());
  await shareTogether(session, both, false);
  await printReport(session, requestFor(sample));
  await recorded(sample, [{ kind: 'download' }, { kind: 'print' }], 'to_send');
  await shareTogether(session, both, true);
  await recorded(both.samples[1], [{ kind: 'download' }, { kind: 'send', mobile: null }], null);
});

test('nothing goes if one report has changed since the user agreed, or has reached its patient', async () => {
  const seen = requestFor(await ready(), { ...sample, patientName: 'Meera Roy' });
  await expect(shareTogether(session, seen, false)).rejects.toThrow(
    `${sample.code} has just changed`
  );
  await recordGivenByHand(session, sample);
  await recorded(sample, [{ kind: 'by_hand' }], null);
  await expect(sendToPatient(session, requestFor(sample))).rejects.toThrow('has just been sent');
  expect(share).not.toHaveBeenCalled();
});
