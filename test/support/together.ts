// Runs most of a layer's files as one, so that what they import is loaded and warmed up only once.
import { filesOf } from './layer-files';

for (const file of filesOf(globalThis.LAYER).sharing) {
  describe(file, () => {
    beforeAll(() => void process.stdout.write(`Running ${file}\n`));
    jest.requireActual(`@/${file}`);
    afterAll(() => void jest.restoreAllMocks());
  });
}
