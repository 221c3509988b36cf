import { expect } from '@playwright/test';
import {
  launch,
  onScreen,
  openChicken,
  ROAST_CHICKEN_ID,
  openTab,
  searchField,
  tapButton,
} from './app';
import { getCheckbox, openGrocery } from './grocery';
import { getOption, getPregnancySwitch, getSuggestions } from './reference';

const getField = (page, name) => page.getByRole('textbox', { name });

async function tourFoods(page, visitState) {
  await visitState('Foods', '7,793 foods');
  await searchField(page).fill('prawns');
  await visitState('search results', 'Everyday matches');
  await tapButton(page, 'All foods');
  await visitState('scope sheet', 'Foods to show');
  await tapButton(page, 'Close');
  await searchField(page).fill('chiken breast');
  await visitState('empty search', 'No foods match');
}

async function tourFoodDetail(page, visitState) {
  await openChicken(page);
  await visitState('Food detail', 'Minerals');
  await tapButton(page, /^Serving/);
  await visitState('serving sheet', '1 cup, chopped or diced');
  await page.getByRole('radio', { name: '1 cup' }).tap();
  await tapButton(page, /^Vitamins/);
  await visitState('expanded nutrients', 'Vitamin B12');
}

async function tourNutritionFailures(page, visitState, query) {
  await launch(page, `${query}&source=offline`);
  await openChicken(page);
  await visitState('offline detail', 'Full nutrition needs a connection');
  await launch(page, `${query}&source=429`);
  await openChicken(page);
  await visitState('failed detail', "Couldn't load details");
}

async function tourCookbook(page, visitState) {
  await openTab(page, 'plan');
  await page.getByRole('checkbox', { name: 'breakfast' }).tap();
  await visitState('Plan', 'Day 1 protein');
  await openTab(page, 'recipes');
  await visitState('Recipes', '24 recipes');
  await page
    .getByTestId(/^recipe-card-/)
    .first()
    .tap();
  await visitState('Recipe detail', /^Ingredients/);
  await tapButton(page, 'Back');
  await getField(page, 'Search recipes').fill('samon');
  await visitState('empty recipe search', 'No recipes match');
}

async function tourLists(page, visitState) {
  await openTab(page, 'lists');
  await visitState('empty favourites', 'Star foods to see them here');
  await openGrocery(page);
  await tapButton(page, 'Add item');
  await visitState('empty grocery list', 'Your grocery list is empty');
  await openTab(page, 'foods');
  await openChicken(page);
  await tapButton(page, 'Add to grocery');
  await tapButton(page, 'Add to favourites');
  await openTab(page, 'lists');
  await getField(page, 'Add an item').fill('Eggs');
  await tapButton(page, 'Add item');
  await visitState('grocery list with a toast', '0 of 2');
  await tapButton(page, 'Dismiss');
  await getCheckbox(page, 'Eggs').tap();
  await page.getByLabel('Quantity for Eggs').tap();
  await getField(page, 'Quantity for Eggs').fill('12 large');
  await visitState('quantity editing', '1 of 2');
  await getOption(page, 'Favourites').tap();
  await visitState('favourites', '1 favourite');
}

async function tourReference(page, visitState) {
  await openTab(page, 'tools');
  await visitState('Tools without a reference', 'Set your daily reference');
  await tapButton(page, 'Daily protein reference');
  await visitState('reference without a choice', 'Woman');
  await getOption(page, 'Woman').tap();
  await getPregnancySwitch(page).tap();
  await getSuggestions(page).first().tap();
  await tapButton(page, 'Dismiss');
  await visitState('reference', 'to go');
  await tapButton(page, 'Back');
  await visitState('Tools', 'covered');
}

async function tourCalculator(page, visitState) {
  await openTab(page, 'tools');
  await tapButton(page, /^Protein & nutrient calculator/);
  await visitState('empty calculator', 'Add a food');
  await tapButton(page, 'Saved');
  await visitState('no saved calculations', 'Nothing saved yet');
  await tapButton(page, 'Back');
  await tapButton(page, 'Add a food');
  await visitState('food picker', 'Everyday foods');
  await page
    .getByRole('dialog')
    .getByTestId(`food-row-${ROAST_CHICKEN_ID}`)
    .tap();
  await getField(page, /^Grams/).fill('1,500');
  await visitState('invalid amount', 'left out');
  await getField(page, /^Grams/).fill('5000');
  await visitState('calculator', '1,551.0');
  await tapButton(page, 'Save');
  await getField(page, 'Name').fill('Batch cooking');
  await visitState('save sheet', 'Save calculation');
  await tapButton(page, 'Save calculation');
  await tapButton(page, 'Saved');
  await visitState('saved calculations', 'Saved calculations');
}

async function tourBmiAndAbout(page, visitState) {
  await openTab(page, 'tools');
  await tapButton(page, /^BMI/);
  await getField(page, 'Height').fill('30');
  await visitState('invalid height', 'Enter a height from');
  await getField(page, 'Height').fill('180');
  await getField(page, 'Weight').fill('81');
  await getOption(page, 'Imperial').tap();
  await visitState('BMI', '25.0');
  await tapButton(page, 'Back');
  await tapButton(page, 'About');
  await visitState('About', 'Disclaimer');
  await tapButton(page, /^Literata/);
  await visitState('licence sheet', 'PREAMBLE');
}

/** Together, the tours show every screen, sheet, empty state and error state. */
export const TOURS = {
  Foods: tourFoods,
  'Food detail': tourFoodDetail,
  'nutrition failures': tourNutritionFailures,
  'Plan and Recipes': tourCookbook,
  Lists: tourLists,
  'daily reference': tourReference,
  calculator: tourCalculator,
  'BMI and About': tourBmiAndAbout,
};

/** Launches the app, runs `tour`, and returns what `findFaults(page)` reports in each state. */
export async function collectFaults(page, tour, findFaults, textScale = 1) {
  const faults = [];
  async function visitState(state, expectedText) {
    await expect(onScreen(page.getByText(expectedText)).first()).toBeVisible();
    for (const fault of await findFaults(page))
      faults.push(`${state}: ${fault}`);
  }

  const query = `?text=${textScale}`;
  await launch(page, query);
  await tour(page, visitState, query);
  return faults;
}
