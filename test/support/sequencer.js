const { readFileSync } = require('node:fs');

const Sequencer = require('@jest/test-sequencer').default;

/**
 * These write thousands of documents. Each query in the emulator walks every document that it has
 * ever held, deleted or not, so they run last, in this order.
 */
const CROWDING = [
  'samples/find',
  'live/model',
  'samples/samples',
  'live/live-lists',
  'live/gaps',
  'month/figures',
  'deletion/proof',
];

function turnOf(path) {
  const crowding = CROWDING.findIndex(name => path.endsWith(`test/server/${name}.test.ts`));
  if (crowding >= 0) return 1 + crowding;
  // Turning triggers back on restarts every function, so that is done before many have started.
  return /frozenLab|withoutTriggers/.test(readFileSync(path, 'utf8')) ? -1 : 0;
}

module.exports = class extends Sequencer {
  sort(tests) {
    const turns = new Map(tests.map(it => [it, turnOf(it.path)]));
    return super.sort(tests).sort((a, b) => turns.get(a) - turns.get(b));
  }
};
