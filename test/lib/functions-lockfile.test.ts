import { packages as deployed } from '@/functions/package-lock.json';
import { dependencies } from '@/functions/package.json';
import { packages as tested } from '@/package-lock.json';

const releasesIn = packages =>
  Object.entries(packages)
    .filter(([path]) => path)
    .map(([path, it]) => `${path.split('node_modules/').at(-1)} ${it.version} ${it.integrity}`);

test('the functions deploy with the packages that are tested, or need `npm run lock:functions`', () => {
  expect(deployed[''].dependencies).toEqual(dependencies);
  const known = new Set(releasesIn(tested));
  expect(releasesIn(deployed).filter(it => !known.has(it))).toEqual([]);
});

test('their lockfile names no registry, and has the image library for Google’s machines', () => {
  expect(Object.values(deployed).filter(it => it.resolved)).toEqual([]);
  expect(Object.keys(deployed)).toContain('node_modules/@img/sharp-linux-x64');
});
