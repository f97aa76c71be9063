import { SAMPLE_VIEWS } from '@/lib/samples/views';
import { createSignal } from '@/lib/signal';
import { openCount } from '@/services/live/live-count';
import { openList } from '@/services/live/live-list';
import { LiveStore } from '@/services/live/live-store';
import { createMirror } from '@/services/storage/mirror';

import { memoryStorage } from './handset';
import { addNextPage, watched } from './live';
import { MORNING, newSample } from './sample';

/**
 * The Desk's lists and counts, open on a store that has seen this many samples arrive. It has no
 * server: `change` stands for the listener.
 */
export async function busyDesk(seen) {
  const storage = memoryStorage();
  const mirror = createMirror(storage, 'agent');
  // An ended session opens no listener and sets no timer.
  const connection = { offline: createSignal(false) };
  const session = { mirror, connection, own: (_, create) => create(), ended: true };
  const store = new LiveStore(session, { name: 'samples', scope: [], keep: 600 });
  await new Promise(opened => store.updated.subscribe(opened));
  store.cursors.changes = 0;

  const lists = ['awaited', 'inLab', 'overdue', 'justHandled'].map(name => {
    const view = SAMPLE_VIEWS[name](MORNING + 100);
    addNextPage(store.rows, view, [], 30);
    store.counts.begin(view)(0);
    watched(openCount(store, view));
    return watched(openList(store, view));
  });

  const sample = newSample();
  let clock = MORNING;
  const put = (n, status) => {
    const fields = { id: `s${n}`, code: `LV-${n}`, status, lateAt: MORNING + n };
    store.rows.put({ ...sample, ...fields, updatedAt: ++clock });
  };
  for (let n = 0; n < seen; n++) {
    put(n, n % 2 ? 'collected' : 'received');
    // The laboratory has 600 in hand, and finishes one as the next comes.
    if (n >= 600) put(n - 600, 'report_ready');
    if (n % 1000 === 0) store.rows.trim(600);
  }
  await store.save();

  return {
    store,
    storage,
    lists,
    change(round) {
      put(seen - 1 - (round % 100), round % 3 ? 'received' : 'collected');
      store.commit();
    },
  };
}
