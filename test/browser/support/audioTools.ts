import type { Page } from '@playwright/test';

import { expectScreen, openTab } from './app';

export async function openTool(page: Page, name: 'Tuner' | 'Metronome'): Promise<void> {
  await openTab(page, 'Tools');
  await page.getByRole('button', { name }).click();
  await expectScreen(page, name);
}
