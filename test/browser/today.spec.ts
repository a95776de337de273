import { expect, test } from '@playwright/test';

import { buildLesson, buildSlot, buildStudent, HOURLY_TERMS } from '@/test/builders';

import { getButton, getText, openApp, openTab, pressButton, setClock } from './support/app';
import { getBanner, getGroup, recordLinks } from './support/flows';

const students = [buildStudent({ parentPhone: '555 0142' })];

test('the chip cycles through the three statuses', async ({ page }) => {
  await openApp(page, { students, lessons: [buildLesson()] });
  for (const status of ['Scheduled', 'Completed', 'Cancelled'])
    await pressButton(page, `${status}, Mina at 16:00`);
  await expect(getButton(page, 'Scheduled, Mina at 16:00')).toBeVisible();
});

test('lessons are in time order', async ({ page }) => {
  await openApp(page, {
    students,
    lessons: ['16:00', '09:30', '13:00'].map((startTime) => buildLesson({ startTime })),
  });
  await expect(getText(page, /^\d\d:\d\d$/)).toHaveText(['09:30', '13:00', '16:00']);
});

test('an overdue fee is recorded in full in three taps', async ({ page }) => {
  await openApp(page, { students });
  await getBanner(page).click();
  await pressButton(page, 'Fee: Mina, March 2027');
  await pressButton(page, 'Save');
  await expect(getText(page, 'All settled')).toBeVisible();
});

test('an overdue fee’s reminder reaches the SMS app in three taps', async ({ page }) => {
  const links = await recordLinks(page);
  await openApp(page, { students });
  await getBanner(page).click();
  await pressButton(page, 'Message parent: Mina, March 2027');
  await pressButton(page, 'Send SMS');
  await expect.poll(() => decodeURIComponent(links[0])).toMatch(/^sms:5550142.*₩200,000.*March 2027/);
});

test('there is no banner while nothing is overdue', async ({ page }) => {
  await openApp(page, { students }, '2027-03-10T23:00');
  await expect(getBanner(page)).toBeHidden();
});

test('the day changes at midnight without a tap', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { students, lessons: [buildLesson()] }, '2027-03-10T23:59');
  await expect(getText(page, 'No lessons today')).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect(getButton(page, 'Scheduled, Mina at 16:00')).toBeVisible();
});

test('a return to the foreground after twelve weeks shows that day’s lesson', async ({ page }) => {
  await openApp(page, { students, slots: [buildSlot()] });
  await setClock(page, '2027-06-07T09:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getButton(page, 'Scheduled, Mina at 16:00')).toBeVisible();
});

test('unmarked hourly lessons are billed once they are marked from the notice', async ({ page }) => {
  await openApp(page, { students: [buildStudent(HOURLY_TERMS)], slots: [buildSlot()] });
  await page.getByRole('button', { name: '2 past lessons not marked' }).click();
  await pressButton(page, 'Mark all completed');
  await pressButton(page, 'Back');
  await expect(getText(page, 'not marked')).toBeHidden();
  await openTab(page, 'Ledger');
  await expect(getGroup(page, 'Mina, March 2027')).toContainText('2 h at ₩30,000');
});
