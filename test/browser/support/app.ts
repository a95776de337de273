import { expect } from '@playwright/test';

import { buildSnapshot, TEST_TIME } from '@/test/builders';
import { createSeededStorage } from '@/test/fakes/memoryStorage';

/** Sets the page's clock to `localTime` in the page's time zone. The clock keeps running. */
export async function setClock(page, localTime) {
  await page.clock.setSystemTime(await page.evaluate((time) => new Date(time).getTime(), localTime));
}

/** Opens the built app at `time`. With `records`, localStorage is seeded first; without, it is a fresh install. */
export async function openApp(page, records?, time = TEST_TIME) {
  await setClock(page, time);
  if (records) {
    const { entries } = await createSeededStorage(buildSnapshot(records));
    // Any static file gives access to the origin's localStorage without starting the app.
    await page.goto('/metadata.json');
    await page.evaluate(
      (items) => items.forEach(([key, value]) => localStorage.setItem(key, value)),
      [...entries],
    );
  }
  await page.goto('/');
  await expectScreen(page, 'Today');
}

export async function restartApp(page, time?) {
  if (time) await setClock(page, time);
  await page.reload();
  await expectScreen(page, 'Today');
}

export async function expectScreen(page, title) {
  await expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeVisible();
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Finds text on the current screen. Covered screens and inactive tabs stay mounted, and are excluded. */
export function getText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export async function pressButton(scope, name) {
  await getButton(scope, name).click();
}

export async function selectChoice(scope, name) {
  await scope.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await getField(scope, label).fill(value);
}

/** Presses Save and waits for the form to close. */
export async function saveForm(page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}
