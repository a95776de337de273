import { expect } from '@playwright/test';

import { buildEvent, buildLesson, buildPayment, buildSlot, buildStudent, buildTodo } from '@/test/builders';
import backupV1 from '@/test/fixtures/backup-v1.json';

import { fillFields, getButton, openApp, openTab, pressButton, selectChoice } from './app';
import { confirmSheet, getBanner, openLesson, openProfile, pickBackup, scrollToRow } from './flows';

const LONG_NAME = 'Maximiliana Wolfeschlegel-Steinhausen von Bergdorf';

/** A 50-character name and twelve-digit amounts. Every stored amount contains the digits 987. */
const TOUR_RECORDS = {
  students: [
    buildStudent({
      name: LONG_NAME,
      parentName: 'Dr Wolfeschlegel-Steinhausen',
      parentPhone: '+1 202 555 0142',
      memo: 'Moving to a full-size violin in the spring.',
      feeAmount: 987_654_321_000,
      billFrom: '2026-12',
      adjustedFees: { '2026-12': 0, '2027-01': 0, '2027-02': 987_000_000_000 },
    }),
    buildStudent({ id: 'zoe', name: 'Zoë', feeType: 'hourly', feeAmount: 98_700 }),
    buildStudent({ id: 'ben', name: 'Ben', feeAmount: 0, archived: true, archivedOn: '2027-02-01' }),
  ],
  slots: [buildSlot({ studentId: 'zoe', weekday: 4, startTime: '16:30' })],
  lessons: [
    buildLesson(),
    ...['01', '02', '03', '05', '08'].map((day) =>
      buildLesson({
        date: `2027-03-${day}`,
        status: 'completed',
        progress: 'Clean shifts',
        homework: 'Page 12',
      }),
    ),
  ],
  payments: [buildPayment({ amount: 123_456_987_000, periodMonth: '2027-02' })],
  events: [buildEvent()],
  todos: [buildTodo({ dueDate: '2027-03-01' }), buildTodo({ text: 'Book the hall', done: true })],
};

async function visitSheet(page, inspect, buttonName) {
  await pressButton(page, buttonName);
  await inspectSheet(page, inspect, buttonName);
}

async function inspectSheet(page, inspect, name) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await inspect(`${name} sheet`);
  await confirmSheet(page, 'Close');
}

/** Inspects the screen that `button` opens, runs `visitChildren` on it, and goes back. */
async function visitScreen(page, inspect, button, visitChildren = async () => {}) {
  await (await scrollToRow(page, typeof button === 'string' ? getButton(page, button) : button)).click();
  await inspect(await page.getByRole('heading', { level: 1 }).textContent());
  await visitChildren();
  await pressButton(page, 'Back');
}

function findButton(page, name) {
  return page.getByRole('button', { name }).first();
}

/** Together, the tours open every screen and sheet. Each calls `inspect(name)` on every one that it opens. */
export const TOURS = {
  async Today(page, inspect) {
    await inspect('Today');
    await visitScreen(page, inspect, findButton(page, 'not marked'));
    await visitScreen(page, inspect, findButton(page, 'Grade 5'), () =>
      visitSheet(page, inspect, 'Delete event'),
    );
    await openLesson(page, '16:00', LONG_NAME);
    await inspect('Lesson');
    await visitSheet(page, inspect, 'Delete make-up');
    await visitScreen(page, inspect, 'Tuner');
    await fillFields(page, { Progress: 'Unsaved' });
    await visitSheet(page, inspect, 'Back');
  },

  async Schedule(page, inspect) {
    await openTab(page, 'Schedule');
    await inspect('Week');
    await visitScreen(page, inspect, 'Add make-up');
    await selectChoice(page, 'Month');
    await inspect('Month');
    await visitSheet(page, inspect, 'March 2027');
  },

  async Students(page, inspect) {
    await openTab(page, 'Students');
    await inspect('Students');
    await selectChoice(page, 'Archived · 1');
    await visitScreen(page, inspect, findButton(page, 'Ben'), () => visitSheet(page, inspect, 'Restore'));
    await pressButton(page, 'Add Student');
    await pressButton(page, 'Save');
    await expect(page.getByText('Enter a name')).toBeVisible();
    await inspect('New student with errors');
  },

  async Profile(page, inspect) {
    await openProfile(page, LONG_NAME);
    await inspect('Profile');
    for (const name of ['Edit', 'Add event', 'Show all 5 notes', 'Show all 4 months'])
      await visitScreen(page, inspect, name);
    for (const name of ['Archive', 'Delete']) await visitSheet(page, inspect, name);
  },

  async Ledger(page, inspect) {
    await getBanner(page).click();
    await inspect('Outstanding');
    await visitSheet(page, inspect, 'Income chart');
    await visitScreen(page, inspect, findButton(page, 'Fee:'));
    await visitScreen(page, inspect, findButton(page, 'Message parent:'));
    await visitScreen(page, inspect, findButton(page, 'Adjust:'), () =>
      visitSheet(page, inspect, 'Clear adjustment'),
    );
    await findButton(page, 'Payment 2 Mar').click();
    await visitSheet(page, inspect, 'Delete payment');
    await pressButton(page, 'Save');
    await selectChoice(page, 'All');
    await inspect('Ledger with a toast');
    await scrollToRow(page, page.getByRole('img', { name: 'February 2027' }));
    await inspect('Chart');
  },

  async Settings(page, inspect) {
    await pressButton(page, 'Settings');
    await inspect('Settings');
    await visitScreen(page, inspect, 'Currency', async () => {
      await fillFields(page, { 'Search currencies': 'japan' });
      await visitSheet(page, inspect, 'JPY · Yen');
    });
    await visitScreen(page, inspect, 'Default lesson duration');
    await pickBackup(page, { buffer: Buffer.from(JSON.stringify(backupV1)) });
    await inspectSheet(page, inspect, 'Import');
    await pickBackup(page, { buffer: Buffer.from('{}') });
    await inspectSheet(page, inspect, 'Refused import');
  },

  async Tools(page, inspect) {
    await openTab(page, 'Tools');
    await inspect('Tools');
    for (const name of ['Tuner', 'To-do']) await visitScreen(page, inspect, name);
    await visitScreen(page, inspect, 'Metronome', async () => {
      await pressButton(page, 'Start');
      await inspect('Metronome playing');
      await pressButton(page, 'Stop');
    });
  },
};

export function openTourApp(page, settings = {}) {
  return openApp(page, { ...TOUR_RECORDS, settings });
}

/** Sets the browser's font size, which the app follows as it does a phone's text size. */
export async function setFontScale(page, fontScale) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * fontScale } });
}
