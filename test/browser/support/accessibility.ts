import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export async function expectNoAxeViolations(page, screenName?) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  expect.soft(faults, screenName).toEqual([]);
}
