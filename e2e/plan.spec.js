import { launch, openTab, runSql, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getOption, getReadout, getSummary } from './support/reference';

const getDayTab = (page, day) => page.getByTestId(`plan-day-${day}`);
const getMealCheckbox = (page, slot) =>
  page.getByRole('checkbox', { name: slot });

async function launchPlan(page, query) {
  await launch(page, query);
  await openTab(page, 'plan');
}

async function tickMeal(page, day, slot) {
  await getDayTab(page, day).tap();
  await expect(getSummary(page)).toContainText(`Day ${day} protein`);
  await getMealCheckbox(page, slot).tap();
  await expect(getMealCheckbox(page, slot)).toBeChecked();
}

test('11. Meal plan', async ({ page }) => {
  await launchPlan(page);
  await tickMeal(page, 1, 'breakfast');
  await tickMeal(page, 3, 'dinner');
  await tapButton(page, 'Reset week');
  await expect(getMealCheckbox(page, 'dinner')).not.toBeChecked();
  await expect(
    page.getByRole('tab', { name: '0 of 4 meals eaten' }),
  ).toHaveCount(7);
});

test('Undo restores the ticks of every day after Reset week', async ({
  page,
}) => {
  await launchPlan(page);
  await tickMeal(page, 1, 'breakfast');
  await tickMeal(page, 3, 'dinner');
  await tapButton(page, 'Reset week');
  await expect(page.getByTestId('toast')).toContainText('2 ticks cleared');
  await tapButton(page, 'Undo');
  await expect(getMealCheckbox(page, 'dinner')).toBeChecked();
  await expect(getDayTab(page, 1)).toHaveAccessibleName(
    'Day 1, 1 of 4 meals eaten',
  );
});

test('a tick belongs to its own day', async ({ page }) => {
  await launchPlan(page);
  await tickMeal(page, 3, 'dinner');
  await getDayTab(page, 4).tap();
  await expect(getMealCheckbox(page, 'dinner')).not.toBeChecked();
});

test('the ticks and the selected day survive a restart', async ({ page }) => {
  await launchPlan(page);
  await tickMeal(page, 5, 'lunch');
  await expect
    .poll(() => runSql(page, 'SELECT * FROM plan_progress'))
    .toHaveLength(1);
  await launchPlan(page);
  await expect(getDayTab(page, 5)).toHaveAttribute('aria-selected', 'true');
  await expect(getMealCheckbox(page, 'lunch')).toBeChecked();
});

test("the summary gives the day's protein and energy, as an example", async ({
  page,
}) => {
  await launchPlan(page);
  await expect(getReadout(page)).toHaveText('114.0 g');
  await expect(getSummary(page)).toContainText('1,926 kcal');
  await expect(getSummary(page)).toContainText(
    'An example plan: energy needs differ',
  );
});

test('the protein eaten is compared with the daily reference once it is set', async ({
  page,
}) => {
  await launchPlan(page);
  await tickMeal(page, 1, 'dinner');
  await expect(getSummary(page)).toContainText('46.3 g eaten');
  await tapButton(page, 'Set your daily reference');
  await getOption(page, 'Man').tap();
  await tapButton(page, 'Back');
  await expect(getSummary(page)).toContainText('83% of your 56 g a day');
});

test('a recipe meal opens Recipe detail', async ({ page }) => {
  await launchPlan(page);
  await page.getByTestId('plan-meal-dinner').getByRole('button').tap();
  await expect(
    page.getByRole('heading', { name: 'Lemon chicken with quinoa' }),
  ).toBeVisible();
});

test('a plain food opens Food detail', async ({ page }) => {
  await launchPlan(page);
  await page.getByTestId('plan-meal-snack').getByRole('button').tap();
  await expect(page.getByRole('heading', { name: /^Peanuts/ })).toBeVisible();
});

for (const textScale of [1, 2]) {
  test(`all day tabs are in view at width 320 and text scale ${textScale}`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto(`/?text=${textScale}`);
    await openTab(page, 'plan');
    for (let day = 1; day <= 7; day++)
      await expect(getDayTab(page, day)).toBeInViewport({ ratio: 1 });
  });
}
