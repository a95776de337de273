import { expect, type Page, test } from '@playwright/test';

import { buildLesson, buildStudent } from '@/test/builders';

import { expectNoAxeViolations } from './support/accessibility';
import {
  fillFields,
  getField,
  getText,
  openApp,
  openTab,
  pressButton,
  restartApp,
  selectChoice,
} from './support/app';
import { createCaptureLaunchOptions, readTrackStates, spyOnCapture } from './support/audioInput';
import { readPeakFrequency, spyOnOutput } from './support/audioOutput';
import { openTool } from './support/audioTools';
import { openLesson } from './support/flows';

/** F♯4, 18 cents flat. */
const INPUT_HZ = 366.2;

test.use({ launchOptions: createCaptureLaunchOptions(INPUT_HZ), permissions: ['microphone'] });

async function openTuner(page: Page, { settings = {}, isDeferred = false } = {}) {
  await openApp(page, { settings });
  const capture = await spyOnCapture(page, { isDeferred });
  await openTool(page, 'Tuner');
  return capture;
}

async function startLessonSummary(page: Page, settings = {}) {
  await openApp(page, { students: [buildStudent()], lessons: [buildLesson()], settings });
  await openLesson(page, '16:00', 'Mina');
  await fillFields(page, { Progress: 'D major scale' });
  await pressButton(page, 'Tuner');
  await pressButton(page, 'Start intonation summary');
  await expect(getText(page, '18 cents flat')).toBeVisible();
}

test('a WAV through the capture device shows its note, cents and hertz', async ({ page }) => {
  await openTuner(page);

  await expect(page.getByRole('img', { name: 'F sharp 4' })).toBeVisible();
  for (const text of ['Flat', '−18 cents', '366.2 Hz']) await expect(getText(page, text)).toBeVisible();
});

test('the needle turns two degrees for each cent', async ({ page }) => {
  await openTuner(page);

  const readAngle = () =>
    page.getByTestId('needle').evaluate((needle) => {
      const { a, b } = new DOMMatrix(getComputedStyle(needle).transform);
      return Math.round((Math.atan2(b, a) * 180) / Math.PI);
    });

  await expect.poll(readAngle).toBe(-36);
});

test('the trace shows the held note', async ({ page }) => {
  await openTuner(page);

  await expect(page.getByRole('img', { name: 'Pitch over the last 10 seconds' })).toContainText('F♯4');
});

test('A4 and the note names are remembered', async ({ page }) => {
  await openTuner(page);
  await pressButton(page, 'Concert pitch: A4 = 440 Hz');
  await pressButton(page, '1 Hz higher');
  await pressButton(page, 'Close');
  await pressButton(page, 'Note names');
  await selectChoice(page, 'Flats');

  await restartApp(page);
  await openTool(page, 'Tuner');

  await expect(page.getByRole('img', { name: 'G flat 4' })).toBeVisible();
  await expect(getText(page, '−22 cents')).toBeVisible();
});

test('the reference tone sounds the chosen A4 while the microphone is released', async ({ page }) => {
  const capture = await openTuner(page, { settings: { a4Hz: 432 } });
  await expect(getText(page, '366.2 Hz')).toBeVisible();
  const output = await spyOnOutput(page);

  await pressButton(page, 'Reference tone');
  await pressButton(page, 'Play');

  await expect.poll(() => readPeakFrequency(output)).toBe(432);
  expect(await readTrackStates(capture)).toEqual(['ended']);
});

test('the summary is added to the progress note after what was typed', async ({ page }) => {
  await startLessonSummary(page);

  await pressButton(page, 'Add to progress note');
  await pressButton(page, 'Back');

  await expect(getField(page, 'Progress')).toHaveValue(/^D major scale\nIntonation: F♯4 18 cents flat, /);
});

test('opening another tab releases the microphone', async ({ page }) => {
  const capture = await openTuner(page);
  await expect.poll(() => readTrackStates(capture)).toEqual(['live']);

  await openTab(page, 'Today');

  await expect.poll(() => readTrackStates(capture)).toEqual(['ended']);
});

test('leaving releases a microphone that was still starting', async ({ page }) => {
  const capture = await openTuner(page, { isDeferred: true });
  await expect.poll(() => readTrackStates(capture)).toEqual(['live']);

  await pressButton(page, 'Back');
  await capture.evaluate(({ resume }) => resume());

  await expect.poll(() => readTrackStates(capture)).toEqual(['ended']);
});

test('an unplugged microphone is reported and can be retried', async ({ page }) => {
  const capture = await openTuner(page);
  await expect(getText(page, 'Flat')).toBeVisible();

  await capture.evaluate(({ tracks: [track] }) => {
    track.stop();
    track.dispatchEvent(new Event('ended'));
  });
  await expect(getText(page, 'Listening was interrupted')).toBeVisible();
  await pressButton(page, 'Try again');

  await expect(getText(page, 'Flat')).toBeVisible();
});

test.describe('with the permission denied', () => {
  test.use({ permissions: [] });

  test('12. the tuner explains why it needs the microphone and how to allow it', async ({ page }) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));

    await openTuner(page);

    await expect(page.getByRole('alert')).toContainText(/needs the microphone.*site settings/);
    expect(errors).toEqual([]);
  });

  test('allowing it starts the tuner', async ({ page, context }) => {
    await openTuner(page);
    await expect(page.getByRole('alert')).toBeVisible();

    await context.grantPermissions(['microphone']);

    await expect(getText(page, '−18 cents')).toBeVisible();
  });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the running tuner and its sheets have no axe violation in ${colorScheme} mode`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await startLessonSummary(page, { tunerPreset: 'violin' });
    await expectNoAxeViolations(page, 'Tuner');

    for (const name of ['Instrument', 'Concert pitch', 'Reference tone', 'Note names']) {
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('dialog', { name })).toBeVisible();
      await expectNoAxeViolations(page, name);
      await pressButton(page, 'Close');
    }
  });
}
