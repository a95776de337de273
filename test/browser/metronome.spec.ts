import { expect, type Page, test } from '@playwright/test';

import { getButton, openApp, openTab, pressButton, restartApp } from './support/app';
import { spyOnOutput } from './support/audioOutput';
import { openTool } from './support/audioTools';

async function openMetronome(page: Page, lastBpm: number) {
  await openApp(page, { settings: { lastBpm } });
  await openTool(page, 'Metronome');
  const output = await spyOnOutput(page);
  /** The tempo of each interval between two clicks so far. */
  const readTempos = () =>
    output.evaluate(({ onsetTimes }) =>
      onsetTimes.slice(1).map((time, index) => Math.round(60 / (time - onsetTimes[index]))),
    );
  return { output, readTempos, slider: page.getByRole('slider', { name: 'Tempo' }) };
}

test('11. at 208, + leaves 208 and the dots advance with the clicks', async ({ page }) => {
  const { output, slider } = await openMetronome(page, 208);
  const dots = page.getByRole('img', { name: /beat/i });
  // For each change of the dots: whether it shows the beat that the count of clicks so far implies.
  const matches = await dots.evaluateHandle((element, { onsetTimes }) => {
    const results: boolean[] = [];
    const recordMatch = () =>
      results.push(element.ariaLabel === `Beat ${((onsetTimes.length - 1) % 4) + 1} of 4`);
    new MutationObserver(recordMatch).observe(element, { attributeFilter: ['aria-label'] });
    return results;
  }, output);
  await pressButton(page, 'Start');

  await pressButton(page, 'Faster');

  await expect(slider).toHaveValue('208');
  await expect.poll(async () => (await matches.jsonValue()).slice(-8)).toEqual(new Array(8).fill(true));
});

test('clicks are even from the first, through a tab change and a blocked main thread', async ({ page }) => {
  const { output, readTempos } = await openMetronome(page, 208);
  await pressButton(page, 'Start');
  await expect.poll(readTempos).not.toEqual([]);

  await openTab(page, 'Schedule');
  await output.evaluate(({ context }) => {
    const endTime = context.currentTime + 1;
    while (context.currentTime < endTime);
  });

  await expect.poll(async () => (await readTempos()).length).toBeGreaterThan(16);
  expect(new Set(await readTempos())).toEqual(new Set([208]));
});

test('a drag of the slider changes the tempo that is heard', async ({ page }) => {
  const { slider, readTempos } = await openMetronome(page, 100);
  await pressButton(page, 'Start');

  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(389, 100, { steps: 4 });
  await page.mouse.up();

  await expect.poll(async () => (await readTempos()).slice(-2)).toEqual([208, 208]);
});

test('a tempo set with the keyboard is remembered', async ({ page }) => {
  const { slider } = await openMetronome(page, 96);

  await slider.press('ArrowRight');
  await restartApp(page);
  await openTool(page, 'Metronome');

  await expect(slider).toHaveValue('97');
});

test('opening the tuner stops it', async ({ page }) => {
  await openMetronome(page, 120);
  await pressButton(page, 'Start');

  for (const name of ['Tuner', 'Metronome'] as const) {
    await pressButton(page, 'Back');
    await openTool(page, name);
  }

  await expect(getButton(page, 'Start')).toBeVisible();
});
