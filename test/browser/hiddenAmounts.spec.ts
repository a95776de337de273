import { expect, test } from '@playwright/test';

import { buildPayment, buildStudent } from '@/test/builders';

import { getField, openApp, openTab, pressButton, saveForm } from './support/app';
import { getGroup } from './support/flows';

const records = { students: [buildStudent()], payments: [buildPayment()], settings: { hideAmounts: true } };

test('no amount is rendered at any point of a launch', async ({ page }) => {
  await page.addInitScript(() => {
    window.renderedText = '';
    const observer = new MutationObserver(() => (window.renderedText += document.body?.textContent));
    observer.observe(document, { subtree: true, childList: true, characterData: true });
  });
  await openApp(page, records);
  const renderedText = await page.evaluate(() => window.renderedText);
  expect(renderedText).toContain('••• outstanding');
  expect(renderedText).not.toContain('₩');
});

test('the chart’s bars have no height', async ({ page }) => {
  await openApp(page, records);
  await openTab(page, 'Ledger');
  const heights = await page
    .getByTestId('income-bar')
    .evaluateAll((bars) => bars.map((bar) => bar.clientHeight));
  expect(heights).toEqual(Array(12).fill(0));
});

test.describe('a masked amount field', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, records);
    await openTab(page, 'Ledger');
    await pressButton(page, 'Fee: Mina, March 2027');
    await expect(getField(page, 'Amount')).toHaveValue('•••');
  });

  test('shows its amount once tapped', async ({ page }) => {
    await getField(page, 'Amount').click();
    await expect(getField(page, 'Amount')).toHaveValue('80000');
  });

  test('saves the real amount', async ({ page }) => {
    await saveForm(page);
    await pressButton(page, 'Show amounts');
    await expect(getGroup(page, 'Month totals')).toContainText('Received₩200,000');
  });
});
