import { defineConfig } from '@playwright/test';
import {
  createPlaywrightConfig,
  LIGHT_ENGLISH_PHONE,
} from './test/e2e/support/createPlaywrightConfig';

/** In order. Reads come before the scenarios that add bookings. */
const STEPS = [
  ['seed', 'reads'],
  ['seed', 'latency'],
  ['seed', 'cost'],
  ['recent', 'dataSet'],
  ['recent', 'reads'],
  ['large', 'dataSet'],
  ['large', 'reads'],
  ['large', 'latency'],
  ['large', 'app'],
];

export default defineConfig(createPlaywrightConfig('test/benchmark', {}), {
  fullyParallel: false,
  workers: 1,
  timeout: 600_000,
  projects: STEPS.map(([dataSet, scenario]) => ({
    name: `${dataSet}-${scenario}`,
    testMatch: `${scenario}/*.spec.ts`,
    use: { ...LIGHT_ENGLISH_PHONE, dataSet },
  })),
});
