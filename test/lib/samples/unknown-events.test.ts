import { notificationSchema } from '@/lib/notifications/notification';
import { sampleSchema } from '@/lib/samples/sample';
import { MORNING, newSample } from '@/test/support/sample';

test('an event of a kind and shape that this version does not know leaves its sample whole', () => {
  const sample = newSample();
  const event = { id: 'e2', kind: 'add_test', status: 'partial', testCode: 'TSH', at: MORNING };
  const read = sampleSchema.parse({ ...sample, timeline: [...sample.timeline, event] });
  expect(read).toMatchObject({ code: sample.code, timeline: [sample.timeline[0], event] });
  // Firestore refuses such a value, and the server writes the timeline back.
  expect(read.timeline.flatMap(Object.values)).not.toContain(undefined);
});

test('a notification of such an event still shows', () => {
  const notification = {
    ...{ id: 'n1', userId: 'u1', sampleId: 's1', readAt: null, createdAt: MORNING },
    ...{ kind: 'received', eventKind: 'add_test', title: 'Test added' },
  };
  expect(notificationSchema.parse(notification)).toMatchObject(notification);
});
