import { runBrowserTests } from '../stack/browserTests';
import { runScript } from '../stack/processes';

void runScript(() =>
  runBrowserTests('playwright.screenshots.config.ts', process.argv.slice(2)),
);
