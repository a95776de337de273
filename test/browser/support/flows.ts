import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expectScreen, fillFields, getButton, openTab, pressButton, saveForm, selectChoice } from './app';

export function getGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export function getBanner(page) {
  return page.getByRole('button', { name: /outstanding .* overdue fee/ });
}

export function getToast(page) {
  return page.getByRole('status');
}

export async function confirmSheet(page, label) {
  await pressButton(page.getByRole('dialog'), label);
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Brings `locator` into view. If a virtualized list has not rendered it, scrolls down from the top until it has. */
export async function scrollToRow(page, locator) {
  await page.mouse.move(160, 400);
  if (await locator.isHidden()) await page.mouse.wheel(0, -100_000);
  await expect(async () => {
    if (await locator.isHidden()) await page.mouse.wheel(0, 500);
    await locator.hover({ timeout: 1000 });
  }).toPass({ intervals: [0], timeout: 45_000 });
  return locator;
}

export async function setCurrency(page, code) {
  await openTab(page, 'Today');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Currency');
  await fillFields(page, { 'Search currencies': code });
  await page.getByRole('button', { name: `${code} ·` }).click();
}

export async function fillSlot(page, slotNumber, { weekday, time, duration = '60' }) {
  const slot = getGroup(page, `Slot ${slotNumber}`);
  await selectChoice(slot, weekday);
  await fillFields(slot, { Time: time, 'Duration (min)': duration });
}

export async function fillStudentForm(page, { name, slots, monthlyFee, hourlyFee, fields = {} }) {
  await openTab(page, 'Students');
  await pressButton(page, 'Add Student');
  await fillFields(page, { Name: name, ...fields });
  for (const [index, slot] of slots.entries()) {
    if (index > 0) await pressButton(page, 'Add slot');
    await fillSlot(page, index + 1, slot);
  }
  if (hourlyFee) await selectChoice(page, 'Hourly');
  await page.getByLabel('Fee amount').fill(hourlyFee ?? monthlyFee);
}

export async function addStudent(page, student) {
  await fillStudentForm(page, student);
  await saveForm(page);
}

export async function openProfile(page, name) {
  await openTab(page, 'Students');
  await fillFields(page, { 'Search students': name });
  await page.getByRole('button', { name }).click();
  await expectScreen(page, 'Student');
}

export async function addMakeup(page, name, fields) {
  await openTab(page, 'Schedule');
  await pressButton(page, 'Add make-up');
  await selectChoice(page, name);
  await fillFields(page, fields);
  await saveForm(page);
}

/** Opens a lesson from a list of lesson rows. */
export async function openLesson(page, time, name) {
  await page.getByRole('button', { name: `${time} ${name}` }).click();
  await expectScreen(page, 'Lesson');
}

export async function downloadFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export async function pickBackup(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Import a backup').click(),
  ]);
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'backup.json', mimeType: 'application/json', ...file },
  );
}

export function readStorage(page) {
  return page.evaluate(() => ({ ...localStorage }));
}

export function writeStorage(page, key, value) {
  return page.evaluate((entry) => localStorage.setItem(...entry), [key, value]);
}

/** Records the `sms:` and `tel:` links that the app opens, which a desktop browser has no app for. */
export async function recordLinks(page) {
  const links = [];
  await page.exposeFunction('recordLink', (url) => links.push(url));
  await page.addInitScript(() => {
    window.open = (url) => void window.recordLink(url);
    window.navigation.addEventListener('navigate', (event) => {
      if (!event.destination.url.startsWith('tel:')) return;
      event.preventDefault();
      window.recordLink(event.destination.url);
    });
  });
  return links;
}
