import { expect, test } from '@playwright/test';

import {
  fillFields,
  getField,
  openApp,
  openTab,
  pressButton,
  restartApp,
  saveForm,
  selectChoice,
} from './support/app';
import { ExpectedAccount, formatDollars, getExpectedTotals } from './support/expectedLedger';
import {
  addMakeup,
  addStudent,
  confirmSheet,
  downloadFile,
  fillSlot,
  getBanner,
  getGroup,
  openLesson,
  openProfile,
  pickBackup,
  scrollToRow,
} from './support/flows';

// prettier-ignore
const MONTHS = ['2026-09', '2026-10', '2026-11', '2026-12', '2027-01', '2027-02', '2027-03', '2027-04', '2027-05', '2027-06', '2027-07', '2027-08'];

const STUDENTS = [
  ['Ada', 'monthly', 16000, '05', 'Monday', '15:00', '30'],
  ['Ben', 'monthly', 17000, '05', 'Monday', '16:00', '45'],
  ['Cleo', 'monthly', 18000, '10', 'Tuesday', '15:00', '45'],
  ['Dan', 'monthly', 19000, '10', 'Tuesday', '16:00', '60'],
  ['Eve', 'monthly', 20000, '15', 'Wednesday', '15:00', '60'],
  ['Finn', 'monthly', 21050, '20', 'Thursday', '15:00', '60'],
  ['Gia', 'monthly', 22000, '25', 'Friday', '15:00', '60'],
  ['Hugo', 'monthly', 23000, '28', 'Friday', '16:00', '60'],
  ['Ivy', 'hourly', 5000, '01', 'Wednesday', '17:00', '60'],
  ['Jay', 'hourly', 4500, '01', 'Thursday', '17:00', '45'],
  ['Kim', 'hourly', 3333, '01', 'Saturday', '10:00', '50'],
  ['Max', 'hourly', 5550, '01', 'Sunday', '16:00', '30'],
].map(([name, feeType, cents, billingDay, weekday, time, duration]) => ({
  name,
  isHourly: feeType === 'hourly',
  cents,
  billingDay,
  slot: { weekday, time, duration },
}));

const accounts = Object.fromEntries(STUDENTS.map((student) => [student.name, new ExpectedAccount(student)]));
let today = '2026-09-01';

function formatMonth(month) {
  return new Date(month).toLocaleString('en-US', { month: 'long', year: 'numeric', timeZone: 'UTC' });
}

/** Restarts the app on `day`, and marks the hourly lessons since the last visit as taught. */
async function startDay(page, day) {
  today = day;
  await restartApp(page, `${day}T08:00`);
  const notice = page.getByRole('button', { name: 'not marked' });
  if (await notice.isHidden()) return;
  await notice.click();
  await pressButton(page, 'Mark all completed');
  await pressButton(page, 'Back');
}

async function openLedgerMonth(page, month) {
  await openTab(page, 'Ledger');
  await selectChoice(page, 'All');
  await page.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
  const sheet = page.getByRole('dialog');
  const shownYear = await sheet.getByText(/^\d{4}$/).textContent();
  if (!month.startsWith(shownYear))
    await pressButton(sheet, month < shownYear ? 'Previous year' : 'Next year');
  await confirmSheet(page, formatMonth(month));
}

async function expectTotals(page, month) {
  await openLedgerMonth(page, month);
  await expect(getGroup(page, 'Month totals')).toContainText(
    getExpectedTotals(Object.values(accounts), month, today),
  );
}

async function pressRowButton(page, name, month, label) {
  const row = await scrollToRow(page, getGroup(page, `${name}, ${formatMonth(month)}`));
  await row.getByRole('button', { name: label }).click();
}

async function recordPayment(page, name, month, cents) {
  await pressRowButton(page, name, month, 'Fee:');
  await fillFields(page, { Amount: formatDollars(cents) });
  await saveForm(page);
  accounts[name].addPayment(month, cents);
}

/** Pays each overdue fee with the pre-filled amount, after comparing that amount with the model's. */
async function settleArrears(page, latePayers = []) {
  await openTab(page, 'Today');
  await getBanner(page).click();
  for (const month of MONTHS) {
    for (const account of Object.values(accounts).filter(({ name }) => !latePayers.includes(name))) {
      const cents = account.getFigures(month, today).Outstanding;
      if (cents === 0) continue;
      await pressRowButton(page, account.name, month, 'Fee:');
      await expect(getField(page, 'Amount')).toHaveValue((cents / 100).toFixed(2));
      await saveForm(page);
      account.addPayment(month, cents);
    }
  }
}

async function closeMonth(page, month) {
  await startDay(page, `${MONTHS[MONTHS.indexOf(month) + 1]}-01`);
  await expectTotals(page, month);
  await settleArrears(page);
}

test.use({ timezoneId: 'America/New_York' });

test('a school year’s figures match an independent calculation', async ({ page, browser }) => {
  test.setTimeout(900_000);

  await test.step('enter twelve long-standing students', async () => {
    await openApp(page, undefined, `${today}T08:00`);
    for (const { name, isHourly, cents, billingDay, slot } of STUDENTS) {
      const fee = { [isHourly ? 'hourlyFee' : 'monthlyFee']: formatDollars(cents) };
      await addStudent(page, {
        name,
        ...fee,
        slots: [slot],
        fields: { 'Start date': `2021-03-${billingDay}` },
      });
      accounts[name].setSlot(today, slot);
    }
    await expectTotals(page, '2026-09');
  });

  await test.step('cancel a lesson and make it up', async () => {
    await startDay(page, '2026-09-16');
    await pressButton(page, 'Scheduled, Ivy at 17:00');
    await pressButton(page, 'Completed, Ivy at 17:00');
    await addMakeup(page, 'Ivy', { Date: '2026-09-19', 'Duration (min)': '40' });
    accounts.Ivy.removeLesson('2026-09-16');
    accounts.Ivy.addLesson('2026-09-19', 40);
    await expectTotals(page, '2026-09');
  });

  await test.step('move a lesson into the next month', async () => {
    await startDay(page, '2026-09-30');
    await openLesson(page, '17:00', 'Ivy');
    await fillFields(page, { Date: '2026-10-02', Homework: 'Minuet in G' });
    await saveForm(page);
    accounts.Ivy.removeLesson('2026-09-30');
    accounts.Ivy.addLesson('2026-10-02', 60);
  });

  await test.step('take a partial payment and leave one fee late', async () => {
    await startDay(page, '2026-10-01');
    await settleArrears(page, ['Ada', 'Ben']);
    await recordPayment(page, 'Ada', '2026-09', 10000);
    await expectTotals(page, '2026-09');
    await openTab(page, 'Today');
    await expect(getBanner(page)).toContainText('$230.00 outstanding');
  });

  await test.step('mistype an early payment and correct it', async () => {
    await openLedgerMonth(page, '2026-10');
    await recordPayment(page, 'Cleo', '2026-10', 180000);
    await expectTotals(page, '2026-10');
    await pressRowButton(page, 'Cleo', '2026-10', 'Payment 1 Oct');
    await fillFields(page, { Amount: '180' });
    await saveForm(page);
    accounts.Cleo.addPayment('2026-10', 18000 - 180000);
    await expectTotals(page, '2026-10');
    await closeMonth(page, '2026-10');
    await closeMonth(page, '2026-11');
  });

  await test.step('raise every fee from January', async () => {
    for (const { name, cents } of STUDENTS) {
      await openProfile(page, name);
      await pressButton(page, 'Edit');
      await page.getByLabel('Fee amount').fill(formatDollars(cents + 500));
      await pressButton(getGroup(page, 'New fee applies from'), 'Next month');
      await saveForm(page);
      await pressButton(page, 'Back');
      accounts[name].setFee('2027-01', cents + 500);
    }
    await closeMonth(page, '2026-12');
    await closeMonth(page, '2027-01');
  });

  await test.step('change a slot', async () => {
    const slot = { weekday: 'Monday', time: '18:00', duration: '60' };
    await startDay(page, '2027-02-10');
    await openProfile(page, 'Jay');
    await pressButton(page, 'Edit');
    await fillSlot(page, 1, slot);
    await saveForm(page);
    accounts.Jay.setSlot(today, slot);
    await closeMonth(page, '2027-02');
  });

  await test.step('archive a student in March and restore them in June', async () => {
    await openProfile(page, 'Dan');
    await pressButton(page, 'Archive');
    await confirmSheet(page, 'Archive');
    accounts.Dan.monthsOff.push('2027-04', '2027-05');
    for (const month of ['2027-03', '2027-04', '2027-05']) await closeMonth(page, month);
    await openTab(page, 'Students');
    await selectChoice(page, 'Archived · 1');
    await openProfile(page, 'Dan');
    await pressButton(page, 'Restore');
    await confirmSheet(page, 'Restore');
    await pressButton(page, 'Back');
  });

  await test.step('give August off', async () => {
    await openLedgerMonth(page, '2027-08');
    for (const { name } of STUDENTS) {
      await pressRowButton(page, name, '2027-08', 'Adjust:');
      await pressButton(page, 'Month off');
      await saveForm(page);
      accounts[name].monthsOff.push('2027-08');
    }
  });

  await test.step('return after ten weeks', async () => {
    await startDay(page, '2027-08-10');
    await expectTotals(page, '2027-07');
    await settleArrears(page, ['Eve']);
  });

  await test.step('move to a new phone, and compare every month', async () => {
    await startDay(page, '2027-08-31');
    await pressButton(page, 'Settings');
    const backup = await downloadFile(page, 'Export records');

    const newPage = await browser.newPage();
    await openApp(newPage, undefined, `${today}T09:00`);
    await pressButton(newPage, 'Settings');
    await pickBackup(newPage, backup);
    await confirmSheet(newPage, 'Replace everything');
    await restartApp(newPage);

    await expect(getBanner(newPage)).toContainText('$410.00 outstanding');
    for (const month of MONTHS) await expectTotals(newPage, month);
    await openProfile(newPage, 'Ivy');
    await expect(newPage.getByText('Minuet in G')).toBeVisible();
    await newPage.close();
  });
});
