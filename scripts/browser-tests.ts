import { startBrowserLab } from './support/browser-lab';
import { main, run } from './support/processes';

main(async () => {
  await startBrowserLab();
  await run('playwright', ['test', ...process.argv.slice(2)]);
});
