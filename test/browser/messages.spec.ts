import { expect, test } from '@playwright/test';

import { buildStudent } from '@/test/builders';

import { fillFields, getButton, getField, openApp, pressButton, selectChoice } from './support/app';
import { getBanner, recordLinks } from './support/flows';

async function openFeeMessage(page, studentFields = {}, settings = {}) {
  await openApp(page, { students: [buildStudent({ parentPhone: '555 0142', ...studentFields })], settings });
  await getBanner(page).click();
  await page.getByRole('button', { name: 'Message parent' }).click();
}

function getSmsBody(links) {
  return links.length > 0 ? new URL(links[0]).searchParams.get('body') : '';
}

test('a name with special characters arrives letter for letter', async ({ page }) => {
  const name = 'Zoë & {amount} $& #1 100%';
  const links = await recordLinks(page);
  await openFeeMessage(page, { name });
  await pressButton(page, 'Send SMS');
  expect(await getField(page, 'Message preview').inputValue()).toContain(name);
  await expect.poll(() => getSmsBody(links)).toContain(name);
});

test('a masked preview is sent with the real amount', async ({ page }) => {
  const links = await recordLinks(page);
  await openFeeMessage(page, {}, { hideAmounts: true });
  await expect(getField(page, 'Message preview')).toHaveValue(/••• remains/);
  await pressButton(page, 'Send SMS');
  await expect.poll(() => getSmsBody(links)).toContain('₩200,000 remains');
});

test('an edit survives a look at another template', async ({ page }) => {
  await openFeeMessage(page);
  await fillFields(page, { 'Message preview': 'No rush!' });
  await selectChoice(page, 'Lesson reminder');
  await selectChoice(page, 'Fee due');
  await expect(getField(page, 'Message preview')).toHaveValue('No rush!');
});

test('without a phone number, only Share is offered', async ({ page }) => {
  await openFeeMessage(page, { parentPhone: undefined });
  await expect(getButton(page, 'Share')).toBeVisible();
  await expect(getButton(page, 'Send SMS')).toBeHidden();
});

test('where sharing is unavailable, the text can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await openFeeMessage(page);
  await pressButton(page, 'Share');
  await pressButton(page, 'Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain('₩200,000 remains');
});

test('a template chosen while the preview has the focus starts masked', async ({ page }) => {
  await openFeeMessage(page, {}, { hideAmounts: true });
  await getField(page, 'Message preview').focus();
  // On a phone, a tap on a chip leaves the focus in the field.
  for (const name of ['Lesson reminder', 'Fee due'])
    await page.getByRole('radio', { name }).dispatchEvent('click');
  await expect(getField(page, 'Message preview')).toHaveValue(/••• remains/);
});
