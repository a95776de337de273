import { expect, test } from '@playwright/test';

import { MAX_AMOUNT } from '@/rules/records/limits';
import { buildStudent } from '@/test/builders';

import {
  fillFields,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  restartApp,
  saveForm,
  selectChoice,
} from './support/app';
import { confirmSheet, getBanner, setCurrency } from './support/flows';

test('a currency change keeps the face value, after saying so', async ({ page }) => {
  await openApp(page, { students: [buildStudent({ feeAmount: 200 })] });
  await setCurrency(page, 'EUR');
  await expect(page.getByRole('dialog')).toContainText(/200 stays 200.*rounding may leave small balances/);
  await confirmSheet(page, 'Change currency');
  await restartApp(page);
  await expect(getBanner(page)).toContainText('€200.00');
});

test('a currency change past the amount limit is refused', async ({ page }) => {
  await openApp(page, { students: [buildStudent({ feeAmount: MAX_AMOUNT })] });
  await setCurrency(page, 'EUR');
  await expect(page.getByRole('alert')).toContainText('Can’t change to EUR');
});

test('the first day of the week applies to the Schedule', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await selectChoice(page, 'Sunday');
  await restartApp(page);
  await openTab(page, 'Schedule');
  await expect(getText(page, '7 – 13 Mar 2027')).toBeVisible();
});

test('the default duration applies to a new slot', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Default lesson duration');
  await fillFields(page, { 'Duration (min)': '45' });
  await saveForm(page);
  await restartApp(page);
  await pressButton(page, 'Add Student');
  await expect(getField(page, 'Duration (min)')).toHaveValue('45');
});
