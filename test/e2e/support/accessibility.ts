import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// Every check compiles the source again, and the default one is more than twice the size.
const axeSource = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node =>
        `${id}: ${node.html.replace(/ class="[^"]*"/g, '')}\n${node.failureSummary}`,
    ),
  );
}

export async function expectAccessible(page: Page) {
  // A transition that is still running gives false contrast readings, so a finding is checked again.
  const firstViolations = await listViolations(page);
  const violations =
    firstViolations.length > 0 ? await listViolations(page) : [];

  expect(violations, 'axe violations').toEqual([]);
}
