import fc from 'fast-check';

// A fixed seed, so that a failure shows again on the next run.
fc.configureGlobal({ seed: 20_270_108, numRuns: 200 });
