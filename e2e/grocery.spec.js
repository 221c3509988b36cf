import { launch, openChicken, openTab, runSql, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import {
  expectGroceryLabels,
  getCheckbox,
  getGroceryRow,
  getGroceryRows,
  launchWithGrocery,
  relaunchOnGrocery,
} from './support/grocery';

async function typeQuantity(page, label, text) {
  await getGroceryRow(page, label).getByRole('button').tap();
  await getGroceryRow(page, label).getByRole('textbox').pressSequentially(text);
}

const expectStoredItems = (page, expectedItems) =>
  expect
    .poll(() => runSql(page, 'SELECT * FROM grocery_items ORDER BY position'))
    .toMatchObject(expectedItems);

test('7. Grocery', async ({ page }) => {
  await launch(page);
  await openChicken(page);
  await tapButton(page, 'Add to grocery');
  await tapButton(page, 'Add to grocery');
  await expect(page.getByText('Already on your grocery list')).toBeVisible();

  await relaunchOnGrocery(page);
  await expect(getGroceryRows(page)).toHaveCount(1);
  await page.getByRole('checkbox').tap();
  await tapButton(page, 'Clear checked');
  await expect(page.getByText('Your grocery list is empty')).toBeVisible();
});

test('View shows a food that was added while the list was in the background', async ({
  page,
}) => {
  await launchWithGrocery(page, ['Eggs']);
  await openTab(page, 'foods');
  await openChicken(page);
  await tapButton(page, 'Add to grocery');
  await tapButton(page, 'View');
  await expect(getCheckbox(page, /^Chicken/)).toBeInViewport();
});

test('View selects Grocery again after a switch to Favourites', async ({
  page,
}) => {
  await launch(page);
  await openChicken(page);
  await tapButton(page, 'Add to grocery');
  await tapButton(page, 'View');
  await page.getByRole('radio', { name: 'Favourites' }).tap();
  await openTab(page, 'foods');
  await tapButton(page, 'Add to grocery');
  await tapButton(page, 'View');
  await expect(page.getByRole('radio', { name: 'Grocery' })).toBeChecked();
});

test('Enter adds an item and keeps the focus for the next', async ({
  page,
}) => {
  const labels = ['<b>100%</b> "rye"', 'حليب 🥛'];
  await relaunchOnGrocery(page);
  await page.getByRole('textbox', { name: 'Add an item' }).tap();
  for (const label of labels) {
    await page.keyboard.type(label);
    await page.keyboard.press('Enter');
  }
  await expect(getGroceryRows(page)).toContainText(labels);
});

test('a quantity survives a restart while its field has the focus', async ({
  page,
}) => {
  await launchWithGrocery(page, ['Eggs']);
  await typeQuantity(page, 'Eggs', '2 boxes, free-range');
  await expectStoredItems(page, [{ quantityText: '2 boxes, free-range' }]);
  await expect(page.getByLabel('Quantity for Eggs')).toBeFocused();
  await relaunchOnGrocery(page);
  await expect(getGroceryRow(page, 'Eggs')).toContainText(
    '2 boxes, free-range',
  );
});

test('Undo restores the position, quantity and checked state', async ({
  page,
}) => {
  await launchWithGrocery(page, ['Eggs', 'Tofu', 'Rice']);
  await typeQuantity(page, 'Tofu', '2 packs');
  await page.keyboard.press('Enter');
  await getCheckbox(page, 'Tofu').tap();
  await swipeLeft(getGroceryRow(page, 'Tofu'));
  await tapButton(page, 'Undo');
  await expectGroceryLabels(page, ['Eggs', 'Tofu', 'Rice']);
  await expect(getCheckbox(page, 'Tofu')).toBeChecked();
  await expect(getGroceryRow(page, 'Tofu')).toContainText('2 packs');
});

test('each of twenty quick taps takes effect', async ({ page }) => {
  await launchWithGrocery(page, ['Eggs', 'Tofu', 'Rice']);
  for (const [label, tapCount] of Object.entries({
    Eggs: 7,
    Tofu: 6,
    Rice: 7,
  })) {
    const { x, y } = await getCheckbox(page, label).boundingBox();
    for (let tap = 0; tap < tapCount; tap++)
      await page.touchscreen.tap(x + 20, y + 20);
  }
  await expectStoredItems(page, [
    { checked: 1 },
    { checked: 0 },
    { checked: 1 },
  ]);
  await expect(page.getByTestId('grocery-progress')).toHaveText(
    '2 of 3 ticked',
  );
});
