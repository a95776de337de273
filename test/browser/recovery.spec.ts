import { expect, test } from '@playwright/test';

import { getPageKey, MANIFEST_KEY } from '@/store/persistence/layout';
import { buildLesson, buildStudent, buildTodo } from '@/test/builders';

import {
  expectScreen,
  fillFields,
  getButton,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from './support/app';
import { addMakeup, downloadFile, getBanner, openLesson, readStorage, writeStorage } from './support/flows';

const records = { students: [buildStudent()], lessons: [buildLesson()] };

function fillStorageQuota(page) {
  return page.evaluate(() => {
    for (let length = 2 ** 22; length >= 1; length /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(length));
      } catch {
        // This length exceeds the remaining quota. The next is half of it.
      }
    }
  });
}

test('when storage is full, a save shows an error and the form keeps what was typed', async ({ page }) => {
  await openApp(page, records);
  await openLesson(page, '16:00', 'Mina');
  await fillFields(page, { Progress: 'Clean shifts' });
  await fillStorageQuota(page);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(getField(page, 'Progress')).toHaveValue('Clean shifts');
});

test('truncated lessons give a notice, and their text can be exported after further use', async ({
  page,
}) => {
  await openApp(page, records);
  const key = getPageKey('lessons', 0);
  const truncatedText = (await readStorage(page))[key].slice(0, 80);
  await writeStorage(page, key, truncatedText);
  await restartApp(page);
  await expect(getText(page, 'Some records were damaged')).toBeVisible();
  await expect(getBanner(page)).toBeVisible();

  await addMakeup(page, 'Mina', {});
  await restartApp(page);
  await pressButton(page, 'Settings');
  const { buffer } = await downloadFile(page, 'Export damaged records');
  expect(JSON.parse(buffer.toString())).toEqual([{ key, text: truncatedText }]);
});

test('records from a newer version are refused', async ({ page }) => {
  await openApp(page, records);
  await writeStorage(page, MANIFEST_KEY, '{"version":2}');
  await page.reload();
  await expect(getText(page, 'Update Ledgerline to continue')).toBeVisible();
});

test('two browser tabs do not overwrite each other', async ({ page, context }) => {
  await openApp(page, records);
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await addMakeup(secondPage, 'Mina', { Time: '18:00' });

  await pressButton(page, 'Scheduled, Mina at 16:00');
  await restartApp(page);
  await expect(getButton(page, 'Completed, Mina at 16:00')).toBeVisible();
  await expect(getButton(page, 'Scheduled, Mina at 18:00')).toBeVisible();
});

test.describe('a screen that throws', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { ...records, todos: [buildTodo({ dueDate: 'invalid' })] });
    await openTab(page, 'Tools');
    await pressButton(page, 'To-do');
  });

  test('offers a way back', async ({ page }) => {
    await pressButton(page, 'Back to Today');
    await expectScreen(page, 'Today');
  });

  test('offers an export', async ({ page }) => {
    const { buffer } = await downloadFile(page, 'Export records');
    expect(JSON.parse(buffer.toString()).students).toEqual(records.students);
  });
});
