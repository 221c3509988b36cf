import {
  findAxeViolations,
  findClippedText,
  findSmallTargets,
} from './support/audits';
import { expect, test } from './support/fixtures';
import { collectFaults, TOURS } from './support/tours';

// Without this, axe would measure contrast during fade-in animations.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [name, tour] of Object.entries(TOURS)) {
  test.describe(name, () => {
    test('axe finds no serious or critical violation', async ({ page }) => {
      expect(await collectFaults(page, tour, findAxeViolations)).toEqual([]);
    });

    test('every control is at least 44 × 44', async ({ page }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      expect(await collectFaults(page, tour, findSmallTargets)).toEqual([]);
    });

    test('no text is clipped at 200% on a 320-wide screen', async ({
      page,
    }) => {
      await page.setViewportSize({ width: 320, height: 640 });
      expect(await collectFaults(page, tour, findClippedText, 2)).toEqual([]);
    });
  });
}
