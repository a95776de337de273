import { expect, test } from '@playwright/test';

import { buildTodo } from '@/test/builders';

import { fillFields, getText, openApp, openTab, pressButton, restartApp } from './support/app';

async function openTodoList(page) {
  await openTab(page, 'Tools');
  await pressButton(page, 'To-do');
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { todos: [buildTodo()] });
  await openTodoList(page);
});

test('a to-do is added with its due date', async ({ page }) => {
  await pressButton(page, 'Set due date');
  await fillFields(page, { 'New to-do': 'Book the hall', 'Due date': '2027-03-12' });
  await pressButton(page, 'Add');
  await expect(page.getByRole('checkbox', { name: 'Book the hall' })).toContainText('Due: Tomorrow');
});

test('a checked to-do stays checked after a restart', async ({ page }) => {
  await page.getByRole('checkbox').click();
  await restartApp(page);
  await openTodoList(page);
  await expect(page.getByRole('checkbox')).toBeChecked();
});

test('a swipe deletes a to-do', async ({ page }) => {
  const { x, y, width, height } = await page.getByRole('checkbox').boundingBox();
  await page.mouse.move(x + width - 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height / 2, { steps: 15 });
  await page.mouse.up();
  await expect(getText(page, 'Jot down')).toBeVisible();
});

test('the delete button can be undone', async ({ page }) => {
  await pressButton(page, 'Delete Order strings');
  await expect(page.getByRole('checkbox')).toBeHidden();
  await pressButton(page, 'Undo');
  await expect(page.getByRole('checkbox', { name: 'Order strings' })).toBeVisible();
});

test('a double tap on a delete button deletes one to-do', async ({ page }) => {
  await fillFields(page, { 'New to-do': 'Book the hall' });
  await pressButton(page, 'Add');
  await page.getByRole('button', { name: 'Delete Order strings' }).dblclick();
  await expect(page.getByRole('checkbox')).toContainText(['Book the hall']);
});
