import { expect, test } from '@playwright/test';

import { buildEvent, buildLesson, buildPayment, buildSlot, buildStudent } from '@/test/builders';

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
import {
  confirmSheet,
  fillSlot,
  fillStudentForm,
  getBanner,
  getGroup,
  getToast,
  openProfile,
  recordLinks,
} from './support/flows';

const records = { students: [buildStudent({ parentPhone: '+1 555 010-0142' })], slots: [buildSlot()] };
const LONG_STANDING_STUDENT = {
  name: 'Ben',
  monthlyFee: '200',
  slots: [],
  fields: { 'Start date': '2019-09-02' },
};

test('a start date in 2019 bills this month only', async ({ page }) => {
  await openApp(page);
  await fillStudentForm(page, LONG_STANDING_STUDENT);
  await saveForm(page);
  await openTab(page, 'Today');
  await expect(getBanner(page)).toContainText('$200.00 outstanding');
});

test('"Already paid this month" records the payment', async ({ page }) => {
  await openApp(page);
  await fillStudentForm(page, LONG_STANDING_STUDENT);
  await page.getByRole('switch', { name: 'Already paid this month' }).click();
  await saveForm(page);
  await expect(page.getByRole('button', { name: 'Ben' })).toContainText('Paid');
});

test('the billing defaults follow each change of the start date', async ({ page }) => {
  await openApp(page);
  await fillStudentForm(page, LONG_STANDING_STUDENT);
  await fillFields(page, { 'Start date': '2027-05-31' });
  await expect(getField(page, 'Billing day')).toHaveValue('28');
  await expect(getGroup(page, 'Bill from')).toContainText('May 2027');
});

test('a billing day that the teacher typed does not follow the start date', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add Student');
  await fillFields(page, { 'Billing day': '5', 'Start date': '2027-05-31' });
  await expect(getField(page, 'Billing day')).toHaveValue('5');
});

test('each invalid field gets its own message', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Add Student');
  await fillFields(page, {
    'Duration (min)': '5',
    'Fee amount per month': '12.345',
    'Parent phone': 'ask Kim',
  });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText([
    'Enter a name',
    '10 to 300',
    'two decimals',
    'only digits',
  ]);
});

test('a slot that overlaps another student gets a warning', async ({ page }) => {
  await openApp(page, records);
  await fillStudentForm(page, {
    name: 'Ben',
    monthlyFee: '1',
    slots: [{ weekday: 'Monday', time: '16:30' }],
  });
  await expect(getText(page, 'Overlaps Mina, Monday 16:00–17:00.')).toBeVisible();
});

test('removing the first of two slots keeps the second', async ({ page }) => {
  await openApp(page, {
    ...records,
    slots: [buildSlot(), buildSlot({ id: 'friday', weekday: 5, startTime: '09:00' })],
  });
  await openProfile(page, 'Mina');
  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove slot 1');
  await saveForm(page);
  await expect(getText(page, /Friday 09:00/)).toHaveText('Friday 09:00–10:00');
});

test('the toast tells of a lesson kept at the old time', async ({ page }) => {
  await openApp(page, {
    ...records,
    lessons: [buildLesson({ slotId: 'monday', date: '2027-03-15', special: 'Exam' })],
  });
  await openProfile(page, 'Mina');
  await pressButton(page, 'Edit');
  await fillSlot(page, 1, { weekday: 'Monday', time: '17:00' });
  await saveForm(page);
  await expect(getToast(page)).toContainText('1 lesson kept at the old time');
});

test('searching "zoe" finds Zoë only', async ({ page }) => {
  await openApp(page, { students: [buildStudent(), buildStudent({ id: 'zoe', name: 'Zoë' })] });
  await openTab(page, 'Students');
  await fillFields(page, { 'Search students': 'zoe' });
  await expect(getText(page, /^(Zoë|Mina)$/)).toHaveText(['Zoë']);
});

test('Call and SMS open links to the parent’s number', async ({ page }) => {
  const links = await recordLinks(page);
  await openApp(page, records);
  await openProfile(page, 'Mina');
  await pressButton(page, 'Call');
  await pressButton(page, 'SMS');
  await expect.poll(() => links).toEqual(['tel:+15550100142', 'sms:+15550100142']);
});

test('deleting says what goes with the student, and removes it', async ({ page }) => {
  await openApp(page, { ...records, payments: [buildPayment()] });
  await openProfile(page, 'Mina');
  await pressButton(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(/10 lessons and 1 payment .* past income will drop/);
  await confirmSheet(page, 'Delete student');
  await expect(getText(page, 'No students yet')).toBeVisible();
  await restartApp(page);
  await openTab(page, 'Ledger');
  await expect(getGroup(page, 'Month totals')).toContainText('Received₩0');
});

test('"Archive instead" moves the student under the filter, with their arrears', async ({ page }) => {
  await openApp(page, records);
  await openProfile(page, 'Mina');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Archive instead');
  await expect(page.getByRole('dialog')).toContainText('This month’s fee of ₩200,000 stands');
  await confirmSheet(page, 'Archive');
  await pressButton(page, 'Back');
  await selectChoice(page, 'Archived · 1');
  await expect(page.getByRole('button', { name: 'Mina' })).toContainText('Due');
});

test.describe('an event', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { ...records, events: [buildEvent()] });
    await page.getByRole('button', { name: 'Grade 5' }).click();
  });

  test('can be edited', async ({ page }) => {
    await fillFields(page, { Date: '2027-03-11' });
    await saveForm(page);
    await expect(getText(page, 'D-Day')).toBeVisible();
  });

  test('can be deleted', async ({ page }) => {
    await pressButton(page, 'Delete event');
    await confirmSheet(page, 'Delete event');
    await restartApp(page);
    await expect(getText(page, 'Grade 5')).toBeHidden();
  });
});

test('editing the billing day does not bring a future fee forward', async ({ page }) => {
  const earlierFees = [{ through: '2027-04', feeType: 'monthly', feeAmount: 200_000, billingDay: 10 }];
  await openApp(page, { students: [buildStudent({ feeAmount: 250_000, earlierFees })] });
  await openProfile(page, 'Mina');
  await pressButton(page, 'Edit');
  await fillFields(page, { 'Billing day': '5' });
  await saveForm(page);
  await restartApp(page);
  await expect(getBanner(page)).toContainText('₩200,000');
});

test('"Bill from" returns to its stored month when the start date does', async ({ page }) => {
  await openApp(page, { students: [buildStudent({ billFrom: '2027-01' })] });
  await openProfile(page, 'Mina');
  await pressButton(page, 'Edit');
  await fillFields(page, { 'Start date': '2027-03-02' });
  await expect(getText(page, 'billed from March 2027')).toBeVisible();
  await fillFields(page, { 'Start date': '2027-03-01' });
  await expect(getGroup(page, 'Bill from')).toContainText('January 2027');
});

test('students of the same name are told apart by subject', async ({ page }) => {
  await openApp(page, { students: [buildStudent(), buildStudent({ id: 'piano', subject: 'Piano' })] });
  await openTab(page, 'Ledger');
  await expect(getText(page, /^Mina/)).toHaveText(['Mina (Violin)', 'Mina (Piano)']);
});
