const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const ROOT = join(__dirname, '../..');
/**
 * These change the whole sandbox that a file runs in. A link does so because gRPC remembers that its
 * port was closed, and makes the next file's apps wait.
 */
const NEEDS_ITS_OWN = /jest\.(mock|retryTimes)\(|^jest\.|\.only\b|openLink/m;

/** A layer's test files: those that need a sandbox of their own, and those that can share one. */
exports.filesOf = layer => {
  const all = readdirSync(join(ROOT, 'test', layer), { recursive: true })
    .filter(file => file.endsWith('.test.ts'))
    .map(file => join('test', layer, file))
    .sort();
  const alone = all.filter(file => NEEDS_ITS_OWN.test(readFileSync(join(ROOT, file), 'utf8')));
  return { alone, sharing: all.filter(file => !alone.includes(file)) };
};
