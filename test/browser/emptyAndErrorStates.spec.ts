import { test } from '@playwright/test';

import { getPageKey, MANIFEST_KEY } from '@/store/persistence/layout';
import { buildTodo } from '@/test/builders';

import { expectNoAxeViolations } from './support/accessibility';
import { expectScreen, openApp, openTab, pressButton, restartApp } from './support/app';
import { writeStorage } from './support/flows';

for (const colorScheme of ['light', 'dark']) {
  test.describe(`axe finds no violation, in ${colorScheme} mode,`, () => {
    test.use({ colorScheme });

    test('on the empty tabs', async ({ page }) => {
      await openApp(page);
      for (const name of ['Today', 'Schedule', 'Students', 'Ledger']) {
        await openTab(page, name);
        await expectNoAxeViolations(page, name);
      }
    });

    test('on the damage notice', async ({ page }) => {
      await openApp(page, { todos: [buildTodo()] });
      await writeStorage(page, getPageKey('todos', 0), '[{');
      await restartApp(page);
      await expectNoAxeViolations(page);
    });

    test('on the load failure screen', async ({ page }) => {
      await openApp(page);
      await writeStorage(page, MANIFEST_KEY, '{"version":2}');
      await page.reload();
      await expectScreen(page, 'Ledgerline');
      await expectNoAxeViolations(page);
    });

    test('on the crash screen', async ({ page }) => {
      await openApp(page, { todos: [buildTodo({ dueDate: 'invalid' })] });
      await openTab(page, 'Tools');
      await pressButton(page, 'To-do');
      await expectScreen(page, 'Ledgerline');
      await expectNoAxeViolations(page);
    });
  });
}
