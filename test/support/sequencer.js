const { readFileSync } = require('node:fs');

const Sequencer = require('@jest/test-sequencer').default;

const pausesTriggers = ({ path }) => /frozenLab|withoutTriggers/.test(readFileSync(path, 'utf8'));

/** Turning triggers back on restarts every function, so that is done before many have started. */
module.exports = class extends Sequencer {
  sort(tests) {
    const usual = super.sort(tests);
    return [...usual.filter(pausesTriggers), ...usual.filter(it => !pausesTriggers(it))];
  }
};
