/** Acceptance checks 1 to 10, each from a fresh install. Checks 11 and 12 are with the metronome and the tuner. */
import { expect, test } from '@playwright/test';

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
import {
  addMakeup,
  addStudent,
  getBanner,
  getGroup,
  getToast,
  openLesson,
  openProfile,
  recordLinks,
} from './support/flows';

const THURSDAY = { weekday: 'Thursday', time: '17:30' };
const MINA = { name: 'Mina', monthlyFee: '200,000', slots: [THURSDAY] };
const OVERDUE_MINA = { ...MINA, fields: { 'Start date': '2027-03-01', 'Billing day': '10' } };

test.use({ locale: 'ko-KR' });

test('1: a fresh install shows the empty state and no sign-in', async ({ page }) => {
  await openApp(page);
  await expect(getText(page, 'No lessons today')).toBeVisible();
  await expect(getButton(page, 'Add Student')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await openTab(page, 'Students');
  await expect(getText(page, 'No students yet')).toBeVisible();
});

test('2: both weekly slots appear for the next eight weeks', async ({ page }) => {
  await openApp(page, undefined, '2027-03-08T09:00');
  await addStudent(page, { ...MINA, slots: [{ weekday: 'Monday', time: '16:00' }, THURSDAY] });
  await restartApp(page);
  await openTab(page, 'Schedule');
  for (let weekIndex = 0; weekIndex < 8; weekIndex++) {
    await expect(page.getByRole('button', { name: /^Mina, Monday .*16:00/ })).toHaveCount(1);
    await expect(page.getByRole('button', { name: /^Mina, Thursday .*17:30/ })).toHaveCount(1);
    await pressButton(page, 'Next week');
  }
  await expect(getText(page, 'No lessons this week')).toBeVisible();
});

test('3: one tap completes a lesson, and that survives a restart', async ({ page }) => {
  await openApp(page);
  await addStudent(page, MINA);
  await openTab(page, 'Today');
  await pressButton(page, 'Scheduled, Mina at 17:30');
  await restartApp(page);
  await expect(getButton(page, 'Completed, Mina at 17:30')).toBeVisible();
});

test('4: a make-up appears on its date, and weekly lessons are unchanged', async ({ page }) => {
  await openApp(page);
  await addStudent(page, MINA);
  await addMakeup(page, 'Mina', { Date: '2027-03-13', Time: '10:00' });
  await restartApp(page);
  await openTab(page, 'Schedule');
  await expect(getButton(page, 'Mina, Saturday 13 March, 10:00, Scheduled, Make-up')).toBeVisible();
  await expect(getButton(page, 'Mina, Thursday 11 March, 17:30, Scheduled')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Mina,/ })).toHaveCount(2);
});

test('5: the profile shows the notes of three lessons, newest first', async ({ page }) => {
  await openApp(page);
  await addStudent(page, MINA);
  for (const day of ['11', '18', '25']) {
    await restartApp(page, `2027-03-${day}T19:00`);
    await openLesson(page, '17:30', 'Mina');
    await fillFields(page, { Progress: `Study no. ${day}` });
    await saveForm(page);
  }
  await openProfile(page, 'Mina');
  await expect(getText(page, /^Study no/)).toHaveText(['Study no. 25', 'Study no. 18', 'Study no. 11']);
});

test('6: two completed hours at 30,000 are outstanding after month end', async ({ page }) => {
  await openApp(page);
  await addStudent(page, { name: 'Mina', hourlyFee: '30,000', slots: [THURSDAY] });
  for (const day of ['11', '18']) {
    await restartApp(page, `2027-03-${day}T19:00`);
    await pressButton(page, 'Scheduled, Mina at 17:30');
  }
  await restartApp(page, '2027-04-01T09:00');
  await openTab(page, 'Ledger');
  const row = getGroup(page, 'Mina, March 2027');
  await expect(row).toContainText('2 h at ₩30,000');
  await expect(row).toContainText('Outstanding₩60,000');
  await expect(row.getByText('Due', { exact: true })).toBeVisible();
});

test('7: a payment of 120,000 on 200,000 leaves 80,000 outstanding', async ({ page }) => {
  await openApp(page);
  await addStudent(page, OVERDUE_MINA);
  await openTab(page, 'Ledger');
  await pressButton(page, 'Fee: Mina, March 2027');
  await fillFields(page, { Amount: '120,000' });
  await saveForm(page);
  await expect(getToast(page)).toContainText('Payment saved');
  await expect(getGroup(page, 'Month totals')).toHaveText('Received₩120,000Scheduled₩0Outstanding₩80,000');
  await expect(getGroup(page, 'Mina, March 2027')).toContainText('Partial');
  await restartApp(page);
  await expect(getBanner(page)).toContainText('₩80,000 outstanding');
});

test('8: the eye on the Ledger masks the amounts on Today', async ({ page }) => {
  await openApp(page);
  await addStudent(page, OVERDUE_MINA);
  await openTab(page, 'Ledger');
  await pressButton(page, 'Hide amounts');
  await openTab(page, 'Today');
  await expect(getBanner(page)).toContainText('••• outstanding');
  await expect(page.locator('body')).not.toContainText('₩');
});

test('9: an event five days ahead shows as D-5 on Today', async ({ page }) => {
  await openApp(page);
  await addStudent(page, MINA);
  await openProfile(page, 'Mina');
  await pressButton(page, 'Add event');
  await fillFields(page, { Title: 'Grade 5', Date: '2027-03-16' });
  await saveForm(page);
  await restartApp(page);
  await expect(page.getByRole('button', { name: 'Grade 5' })).toContainText('D-5');
});

test('10: a lesson reminder names the student, the date and the time, and opens the SMS app', async ({
  page,
}) => {
  const links = await recordLinks(page);
  await openApp(page);
  await addStudent(page, {
    ...MINA,
    slots: [{ weekday: 'Friday', time: '16:00' }],
    fields: { 'Parent phone': '+1 (555) 010.0142' },
  });
  await openProfile(page, 'Mina');
  await pressButton(page, 'Message parent');
  const preview = getField(page, 'Message preview');
  await expect(preview).toHaveValue(/Mina has a lesson on Friday 12 March at 16:00/);
  await pressButton(page, 'Send SMS');
  await expect
    .poll(() => links)
    .toEqual([`sms:+15550100142?body=${encodeURIComponent(await preview.inputValue())}`]);
});
