import { expect, test } from '@playwright/test';

import { buildPayment, buildStudent } from '@/test/builders';

import {
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  restartApp,
  saveForm,
} from './support/app';
import { confirmSheet, getBanner, getGroup, scrollToRow } from './support/flows';

const students = [buildStudent()];

async function openLedger(page, records, time?) {
  await openApp(page, records, time);
  await openTab(page, 'Ledger');
}

test('earlier months’ arrears are totalled and listed first', async ({ page }) => {
  await openLedger(page, { students: [buildStudent({ billFrom: '2027-01' })] });
  await expect(getGroup(page, 'Month totals')).toContainText('Still owed from earlier₩400,000');
  await scrollToRow(page, getGroup(page, 'Mina, March 2027'));
  await expect(page.getByRole('group', { name: /^Mina/ })).toContainText(['January', 'February', 'March']);
});

test('the banner opens the outstanding rows only', async ({ page }) => {
  await openApp(page, { students: [...students, buildStudent({ id: 'ben', name: 'Ben', billingDay: 20 })] });
  await getBanner(page).click();
  await expect(page.getByRole('group', { name: /March 2027/ })).toHaveText([/^Mina/]);
});

test('"Previous month" on 31 March shows February', async ({ page }) => {
  await openLedger(page, { students }, '2027-03-31T09:00');
  await pressButton(page, 'Previous month');
  await expect(getButton(page, 'February 2027')).toBeVisible();
});

test('a double tap on Save records one payment', async ({ page }) => {
  await openLedger(page, { students });
  await pressButton(page, 'Fee: Mina, March 2027');
  await fillFields(page, { Amount: '50,000' });
  await getButton(page, 'Save').dblclick();
  await restartApp(page);
  await expect(getBanner(page)).toContainText('₩150,000');
});

test('the payment form shows how an amount was read', async ({ page }) => {
  await openLedger(page, { students });
  await pressButton(page, 'Fee: Mina, March 2027');
  await fillFields(page, { Amount: '150.000' });
  await expect(getText(page, 'Read as ₩150,000')).toBeVisible();
});

test('the pre-filled amount follows the period', async ({ page }) => {
  await openLedger(page, { students, payments: [buildPayment()] });
  await pressButton(page, 'Fee: Mina, March 2027');
  await expect(getField(page, 'Amount')).toHaveValue('80000');
  await pressButton(page, 'Next month');
  await expect(getField(page, 'Amount')).toHaveValue('200000');
});

test('a month can be given off, and the adjustment cleared', async ({ page }) => {
  await openLedger(page, { students });
  await pressButton(page, 'Adjust: Mina, March 2027');
  await pressButton(page, 'Month off');
  await saveForm(page);
  await expect(getGroup(page, 'Month totals')).toContainText('Outstanding₩0');
  await pressButton(page, 'Adjust: Mina, March 2027');
  await pressButton(page, 'Clear adjustment');
  await confirmSheet(page, 'Clear adjustment');
  await expect(getGroup(page, 'Month totals')).toContainText('Outstanding₩200,000');
});

test('the chart’s twelve bars are proportional to the amounts received', async ({ page }) => {
  await openLedger(page, {
    students,
    payments: [buildPayment(), buildPayment({ amount: 60_000, periodMonth: '2026-04' })],
  });
  const heights = await page
    .getByTestId('income-bar')
    .evaluateAll((bars) => bars.map((bar) => bar.clientHeight));
  expect(heights).toEqual([65, ...Array(10).fill(0), 130]);
});

test.describe('a payment dated 1 March, in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });
  test.beforeEach(async ({ page }) => {
    await openLedger(page, { students, payments: [buildPayment({ paidOn: '2027-03-01' })] });
    await page.getByRole('button', { name: 'Payment 1 Mar' }).click();
  });

  test('opens with its own date', async ({ page }) => {
    await expect(getField(page, 'Date')).toHaveValue('2027-03-01');
  });

  test('can be corrected, and an overpayment shows as credit', async ({ page }) => {
    await fillFields(page, { Amount: '250000' });
    await saveForm(page);
    await expect(getGroup(page, 'Month totals')).toHaveText(
      'Received₩250,000Scheduled₩0Outstanding₩0Credit₩50,000',
    );
  });

  test('can be deleted', async ({ page }) => {
    await pressButton(page, 'Delete payment');
    await confirmSheet(page, 'Delete payment');
    await expect(getGroup(page, 'Month totals')).toContainText('Received₩0');
  });
});
