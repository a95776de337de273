import { expect, test } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { MAX_BACKUP_BYTES } from '@/rules/backup/format';
import { buildStudent } from '@/test/builders';
import backupV1 from '@/test/fixtures/backup-v1.json';

import { getText, openApp, pressButton, restartApp } from './support/app';
import { confirmSheet, downloadFile, getBanner, pickBackup, readStorage } from './support/flows';

const backupText = JSON.stringify(backupV1, null, 2);

test.beforeEach(async ({ page }) => {
  await openApp(page, { students: [buildStudent()] });
  await pressButton(page, 'Settings');
});

test('an export is named by its date, and Settings shows that date', async ({ page }) => {
  expect((await downloadFile(page, 'Export records')).name).toBe('ledgerline-2027-03-11.json');
  await expect(getText(page, 'Last exported 11 March 2027')).toBeVisible();
});

test('the confirmation gives the counts on both sides', async ({ page }) => {
  await pickBackup(page, { buffer: Buffer.from(backupText) });
  await expect(page.getByRole('dialog')).toContainText(
    /device1 student, 0 lessons.*file2 students, 2 lessons, 1 payment/,
  );
});

for (const [description, file] of Object.entries({
  'renamed to .txt': { name: 'backup.txt', mimeType: 'text/plain', buffer: Buffer.from(backupText) },
  'typed as octet-stream': { mimeType: 'application/octet-stream', buffer: Buffer.from(backupText) },
  'with a byte-order mark and CRLF': { buffer: Buffer.from(`\uFEFF${backupText.replaceAll('\n', '\r\n')}`) },
})) {
  test(`a backup ${description} replaces the records`, async ({ page }) => {
    await pickBackup(page, file);
    await confirmSheet(page, 'Replace everything');
    await restartApp(page);
    await expect(getBanner(page)).toContainText('₩285,000 outstanding');
  });
}

test('a refused file names its fault and changes nothing', async ({ page }) => {
  const originalStorage = await readStorage(page);
  await pickBackup(page, { buffer: Buffer.from(JSON.stringify({ ...backupV1, students: [] })) });
  await expect(page.getByRole('dialog')).toContainText('Slot 1 belongs to a student who is not in this file');
  expect(await readStorage(page)).toEqual(originalStorage);
});

test('a file over 64 MB is refused', async ({ page }, testInfo) => {
  const path = testInfo.outputPath('large.json');
  await writeFile(path, Buffer.alloc(MAX_BACKUP_BYTES + 1));
  await pickBackup(page, path);
  await expect(page.getByRole('dialog')).toContainText('over 64 MB');
});
