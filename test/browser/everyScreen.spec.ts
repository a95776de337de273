import { expect, test } from '@playwright/test';

import { expectNoAxeViolations } from './support/accessibility';
import { openTourApp, setFontScale, TOURS } from './support/screenTour';

const AMOUNT_PATTERN = /₩|9,?8,?7/;

/** Returns all text, field values and accessible labels in the document, covered screens included. */
function readAllText(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('body div, input, textarea, [aria-label]')]
      .map((element) => [
        element.value,
        element.ariaLabel,
        element.children.length === 0 && element.textContent,
      ])
      .join('\n'),
  );
}

/** Lists the controls smaller than a touch target, and the text that passes the edge of the window. */
function listLayoutFaults(page) {
  return page.evaluate(() => {
    const faults = [];
    for (const element of document.querySelectorAll(
      'body *:not([aria-hidden="true"], [aria-hidden="true"] *)',
    )) {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (width === 0) continue;
      const name = element.ariaLabel ?? element.textContent;

      const isControl = element.matches(
        'button, input, textarea, [role=tab], [role=radio], [role=switch], [role=checkbox]',
      );
      if (isControl && Math.round(Math.min(width, height)) < 44) faults.push(`Small target: ${name}`);

      let isInSideScroller = false;
      for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
        isInSideScroller ||= getComputedStyle(ancestor).overflowX === 'auto';
      }
      const isContent = isControl || element.matches('[dir]');
      if (isContent && !isInSideScroller && (left < 0 || right > innerWidth + 1))
        faults.push(`Overflow: ${name}`);
    }
    return faults;
  });
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test.describe(`${tourName} screens`, () => {
    for (const colorScheme of ['light', 'dark']) {
      test(`have no axe violation in ${colorScheme} mode`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await openTourApp(page);
        await runTour(page, (screenName) => expectNoAxeViolations(page, screenName));
      });
    }

    for (const fontScale of [1, 2]) {
      test(`fit 320 px with ${fontScale}× text`, async ({ page }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await setFontScale(page, fontScale);
        await openTourApp(page);
        await runTour(page, async (screenName) =>
          expect.soft(await listLayoutFaults(page), screenName).toEqual([]),
        );
      });
    }

    test('show no amount while amounts are hidden', async ({ page }) => {
      await openTourApp(page, { hideAmounts: true });
      await runTour(page, async (screenName) =>
        expect.soft(await readAllText(page), screenName).not.toMatch(AMOUNT_PATTERN),
      );
    });

    test('request nothing but the app’s own static files', async ({ page, baseURL }) => {
      const requests = [];
      page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
      page.on('websocket', (socket) => requests.push(socket.url()));
      await openTourApp(page);
      await runTour(page, async () => {});
      expect(requests.filter((request) => !request.startsWith(`GET ${baseURL}/`))).toEqual([]);
    });
  });
}

test('the amount pattern matches while amounts are shown', async ({ page }) => {
  await openTourApp(page);
  expect(await readAllText(page)).toMatch(AMOUNT_PATTERN);
});
