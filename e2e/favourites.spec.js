import { launch, openChicken, openTab, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';

const getFavouriteRows = page =>
  page.getByTestId('favourites-list').getByTestId(/^food-row-/);
const getStar = page => page.getByRole('button', { name: /favourite/ });
const getEmptyState = page => page.getByText('Star foods to see them here');

test.beforeEach(async ({ page }) => {
  await launch(page);
  await openChicken(page);
  await getStar(page).tap();
  await expect(page.getByText('Added to favourites')).toBeVisible();
});

test('6. Favourites', async ({ page }) => {
  await launch(page);
  await openTab(page, 'lists');
  await expect(getFavouriteRows(page)).toHaveText([
    /^Chicken, broilers or fryers/,
  ]);
  await swipeLeft(getFavouriteRows(page));
  await expect(getEmptyState(page)).toBeVisible();
});

test('Undo restores a swiped favourite', async ({ page }) => {
  await openTab(page, 'lists');
  await swipeLeft(getFavouriteRows(page));
  await tapButton(page, 'Undo');
  await expect(getFavouriteRows(page)).toBeInViewport({ ratio: 0.99 });
});

test('a mouse swipe removes a favourite without opening it', async ({
  page,
}) => {
  await openTab(page, 'lists');
  await swipeLeft(getFavouriteRows(page), { pointerType: 'mouse' });
  await expect(getEmptyState(page)).toBeVisible();
});

test('the star of a food that is open in two tabs stays in sync', async ({
  page,
}) => {
  await openTab(page, 'lists');
  await getFavouriteRows(page).tap();
  await tapButton(page, 'Remove from favourites');
  await openTab(page, 'foods');
  await expect(getStar(page)).toHaveAccessibleName('Add to favourites');
});
