import { expect, test } from '@playwright/test';

import { buildLesson, buildSlot, buildStudent } from '@/test/builders';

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
  selectChoice,
} from './support/app';
import { confirmSheet, openLesson } from './support/flows';

const students = [buildStudent(), buildStudent({ id: 'ben', name: 'Ben' })];

test('a Monday lesson moved to Wednesday is there once after a restart', async ({ page }) => {
  await openApp(page, { students, slots: [buildSlot()] }, '2027-03-08T09:00');
  await openLesson(page, '16:00', 'Mina');
  await fillFields(page, { Date: '2027-03-10' });
  await saveForm(page);
  await restartApp(page);
  await openTab(page, 'Schedule');
  await expect(page.getByRole('button', { name: /^Mina,/ })).toHaveAccessibleName(/Wednesday 10 March/);
});

test('overlapping lessons are drawn side by side', async ({ page }) => {
  await openApp(page, {
    students,
    lessons: [buildLesson(), buildLesson({ studentId: 'ben', startTime: '16:30' })],
  });
  await openTab(page, 'Schedule');
  const first = await page.getByRole('button', { name: /^Mina,/ }).boundingBox();
  const second = await page.getByRole('button', { name: /^Ben,/ }).boundingBox();
  expect(second.x).toBeGreaterThanOrEqual(first.x + first.width);
  expect(second.y).toBeCloseTo(first.y + first.height / 2, -1);
});

test('an overlapping make-up gets a warning and can still be saved', async ({ page }) => {
  await openApp(page, { students, lessons: [buildLesson()] });
  await openTab(page, 'Schedule');
  await pressButton(page, 'Add make-up');
  await selectChoice(page, 'Ben');
  await fillFields(page, { Time: '16:30' });
  await expect(getText(page, 'Overlaps Mina, Thu 11 Mar 16:00–17:00.')).toBeVisible();
  await saveForm(page);
  await expect(page.getByRole('button', { name: /^Ben,/ })).toBeVisible();
});

test('the month calendar marks lesson days and lists the chosen day', async ({ page }) => {
  await openApp(page, { students, slots: [buildSlot()] });
  await openTab(page, 'Schedule');
  await selectChoice(page, 'Month');
  await expect(page.getByRole('button', { name: ', 1 lesson' })).toHaveCount(5);
  await pressButton(page, 'Monday 22 March, 1 lesson');
  await expect(getButton(page, 'Scheduled, Mina at 16:00')).toBeVisible();
});

test('a lesson shows the previous lesson’s homework', async ({ page }) => {
  await openApp(page, {
    students,
    lessons: [buildLesson(), buildLesson({ date: '2027-02-25', homework: 'Page 12' })],
  });
  await openLesson(page, '16:00', 'Mina');
  await expect(getText(page, 'Page 12')).toBeVisible();
});

test('a make-up can be deleted', async ({ page }) => {
  await openApp(page, { students, lessons: [buildLesson()] });
  await openLesson(page, '16:00', 'Mina');
  await pressButton(page, 'Delete make-up');
  await confirmSheet(page, 'Delete make-up');
  await expect(getText(page, 'No lessons today')).toBeVisible();
});

test('a weekly lesson cannot be deleted', async ({ page }) => {
  await openApp(page, { students, slots: [buildSlot({ weekday: 4 })] });
  await openLesson(page, '16:00', 'Mina');
  await expect(page.getByRole('button', { name: 'Delete' })).toBeHidden();
});

test('a lesson closes if archiving its student has removed it', async ({ page }) => {
  await openApp(page, { students, slots: [buildSlot({ weekday: 4 })] });
  await openLesson(page, '16:00', 'Mina');
  await page.getByRole('button', { name: 'Mina' }).click();
  await pressButton(page, 'Archive');
  await confirmSheet(page, 'Archive');
  await pressButton(page, 'Back');
  await expect(getText(page, 'No lessons today')).toBeVisible();
});

test.describe('a typed note', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { students, lessons: [buildLesson()] });
    await openLesson(page, '16:00', 'Mina');
    await fillFields(page, { Progress: 'Clean shifts' });
  });

  test('is kept when the teacher declines to discard it', async ({ page }) => {
    await pressButton(page, 'Back');
    await confirmSheet(page, 'Keep editing');
    await expect(getField(page, 'Progress')).toHaveValue('Clean shifts');
  });

  test('is saved when the app goes to the background', async ({ page }) => {
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await restartApp(page);
    await openLesson(page, '16:00', 'Mina');
    await expect(getField(page, 'Progress')).toHaveValue('Clean shifts');
  });

  test('is dropped when the teacher discards it', async ({ page }) => {
    await pressButton(page, 'Back');
    await confirmSheet(page, 'Discard');
    await openLesson(page, '16:00', 'Mina');
    await expect(getField(page, 'Progress')).toHaveValue('');
  });

  test('is saved and quoted when the teacher messages the parent', async ({ page }) => {
    await pressButton(page, 'Message parent');
    await expect(getField(page, 'Message preview')).toHaveValue(/Progress: Clean shifts/);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await openLesson(page, '16:00', 'Mina');
    await expect(getField(page, 'Progress')).toHaveValue('Clean shifts');
  });
});
