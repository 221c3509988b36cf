import { runSql } from './support/app';
import { expect, test } from './support/fixtures';
import {
  dragBy,
  POINTER_TYPES,
  startDrag,
  swipeLeft,
} from './support/gestures';
import {
  expectGroceryLabels,
  getCheckbox,
  getGroceryRow,
  launchWithGrocery,
  readGroceryLabels,
  relaunchOnGrocery,
} from './support/grocery';

const LABELS = ['Eggs', 'Tofu', 'Rice'];
const LONG_LIST_LABELS = Array.from(
  { length: 60 },
  (_, index) => `Item ${index + 1}`,
);
const TWO_ROWS_HEIGHT = 136;

/** Longer than the slide animation plus the write that a removal would cause. */
const REMOVAL_TIMEOUT_MS = 600;

const getHandle = (page, label) =>
  getGroceryRow(page, label).getByTestId('drag-handle');

async function readStoredLabels(page) {
  const rows = await runSql(
    page,
    'SELECT label FROM grocery_items ORDER BY position',
  );
  return rows.map(row => row.label);
}

const expectStoredLabels = (page, expectedLabels) =>
  expect.poll(() => readStoredLabels(page)).toEqual(expectedLabels);

for (const pointerType of POINTER_TYPES) {
  test(`the order after a ${pointerType} drag survives a restart`, async ({
    page,
  }) => {
    await launchWithGrocery(page, LABELS);
    await dragBy(getHandle(page, 'Eggs'), {
      deltaY: TWO_ROWS_HEIGHT,
      pointerType,
    });
    await expectStoredLabels(page, ['Tofu', 'Rice', 'Eggs']);
    await relaunchOnGrocery(page);
    await expectGroceryLabels(page, ['Tofu', 'Rice', 'Eggs']);
  });

  test(`a ${pointerType} swipe that starts on the handle deletes the row`, async ({
    page,
  }) => {
    await launchWithGrocery(page, LABELS);
    await swipeLeft(getHandle(page, 'Tofu'), { pointerType });
    await expectGroceryLabels(page, ['Eggs', 'Rice']);
  });

  test(`a short ${pointerType} swipe leaves the row unchanged`, async ({
    page,
  }) => {
    await launchWithGrocery(page, LABELS);
    await swipeLeft(getCheckbox(page, 'Tofu'), { deltaX: -50, pointerType });
    await page.waitForTimeout(REMOVAL_TIMEOUT_MS);
    await expect(getCheckbox(page, 'Tofu')).not.toBeChecked();
  });

  test(`a vertical ${pointerType} drag that drifts left deletes nothing`, async ({
    page,
  }) => {
    await launchWithGrocery(page, LONG_LIST_LABELS);
    await dragBy(getGroceryRow(page, 'Item 7'), {
      deltaX: -160,
      deltaY: -300,
      pointerType,
    });
    await page.waitForTimeout(REMOVAL_TIMEOUT_MS);
    expect(await readStoredLabels(page)).toEqual(LONG_LIST_LABELS);
  });
}

test('holding a row at the bottom edge auto-scrolls to the end of a long list', async ({
  page,
}) => {
  const [firstLabel, ...otherLabels] = LONG_LIST_LABELS;
  await launchWithGrocery(page, LONG_LIST_LABELS);
  const pointer = await startDrag(getHandle(page, firstLabel), { deltaY: 490 });
  await expect(page.getByText('Swipe left to delete')).toBeInViewport({
    timeout: 45_000,
  });
  await expect
    .poll(async () => (await readGroceryLabels(page)).at(-1))
    .toBe(firstLabel);
  await pointer.release();
  await expectStoredLabels(page, [...otherLabels, firstLabel]);
});

test.describe('when writes fail', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithGrocery(page, LABELS);
    await runSql(page, 'PRAGMA query_only = ON');
  });

  test('a dragged row returns to its stored index', async ({ page }) => {
    await dragBy(getHandle(page, 'Eggs'), { deltaY: TWO_ROWS_HEIGHT });
    await expect(page.getByText("Couldn't save that change")).toBeVisible();
    await expectGroceryLabels(page, LABELS);
  });

  test('a swiped row returns to the screen', async ({ page }) => {
    await swipeLeft(getGroceryRow(page, 'Tofu'));
    await expect(page.getByText("Couldn't save that change")).toBeVisible();
    await expect(getGroceryRow(page, 'Tofu')).toBeInViewport({ ratio: 0.99 });
  });
});
