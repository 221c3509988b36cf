import { fireEvent, screen, within } from '@testing-library/react-native';
import { readLines } from '../../src/storage/calculatorLines.storage';
import { pressControl } from '../support/controls';
import {
  failNextWrite,
  launchTool,
  pressButton,
  seedUserData,
} from '../support/calculatorApp';
import { CHICKEN, EGG, MISSING_FOOD } from '../support/calculatorData';
import { settle } from '../support/renderApp';

const OLIVE_OIL = { foodId: 171413, name: 'Olive oil' };
const MAN = { sex: 'man' };
const PREGNANT = { sex: 'woman', pregnantOrBreastfeeding: true };

const getCard = () => screen.getByTestId('reference-card');
const getHeadline = () => within(getCard()).getByTestId('readout');
const querySuggestions = () => screen.queryAllByTestId(/^suggestion-/);
const readLineNames = async db => (await readLines(db)).map(line => line.name);

async function launchReference(userData) {
  const db = await seedUserData(userData);
  await launchTool('Daily protein reference');
  return db;
}

describe('the choice', () => {
  test('without one there is no personal figure, even with a known weight', async () => {
    await launchReference({ foods: [CHICKEN], settings: { weightKg: 81 } });
    expect(screen.getByText('How much do you need?')).toBeOnTheScreen();
    expect(
      screen.queryByText(/covered|For your weight|g looks like/),
    ).toBeNull();
  });

  test('Man resets the pregnancy toggle', async () => {
    await launchReference({ settings: PREGNANT });
    await pressControl('radio', 'Man');
    await pressControl('radio', 'Woman');
    expect(getHeadline()).toHaveTextContent('46 g');
  });

  test('Clear removes it, and Undo restores it', async () => {
    await launchReference({ settings: PREGNANT });
    await pressButton('Clear choice');
    expect(screen.queryByTestId('reference-card')).toBeNull();
    await pressButton('Undo');
    expect(getHeadline()).toHaveTextContent('71 g');
  });

  test('a failed write is reported and reverted', async () => {
    await launchReference({ settings: MAN });
    failNextWrite();
    await pressControl('radio', 'Woman');
    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getHeadline()).toHaveTextContent('56 g');
  });
});

test('the weight line uses the selected units', async () => {
  await launchReference({
    settings: { ...MAN, units: 'imperial', weightKg: 187 * 0.4536 },
  });
  expect(
    screen.getByText('For your weight (187 lb), 0.8 g per kg is 68 g'),
  ).toBeOnTheScreen();
});

describe("the calculator's share", () => {
  test('the switch hides it', async () => {
    await launchReference({ foods: [CHICKEN], settings: MAN });
    expect(getCard()).toHaveTextContent(/55% covered/);
    await pressControl('switch', 'Show calculator’s share');
    expect(screen.queryByText(/covered|to go|covers the rest/i)).toBeNull();
  });

  test('above 100% it shows the grams over and suggests nothing', async () => {
    await launchReference({ foods: [CHICKEN, CHICKEN], settings: MAN });
    expect(getCard()).toHaveTextContent(
      /111% covered.*Over the reference6.0 g/,
    );
    expect(querySuggestions()).toEqual([]);
  });

  test('an excluded line is reported', async () => {
    await launchReference({ foods: [EGG, MISSING_FOOD], settings: MAN });
    expect(getCard()).toHaveTextContent(/Left out of the total: 1 food/);
  });
});

describe('suggestions', () => {
  test('the selected set narrows them', async () => {
    await launchReference({ settings: MAN });
    expect(querySuggestions()[0]).toHaveTextContent(/Chicken/);
    await pressControl('radio', 'Vegan');
    expect(querySuggestions()[0]).toHaveTextContent(/Lentils/);
  });

  test('Undo removes only the added line', async () => {
    const db = await launchReference({ foods: [EGG], settings: MAN });
    await pressButton(/^Add Chicken breast/);
    expect(await readLineNames(db)).toEqual([EGG.name, CHICKEN.name]);
    await pressButton('Undo');
    expect(await readLineNames(db)).toEqual([EGG.name]);
  });

  test('a row keeps its food when the list is re-ranked', async () => {
    const db = await launchReference({ settings: MAN });
    const lentilsRow = screen.getByRole('button', { name: /^Add Lentils/ });
    await pressButton(/^Add Chicken breast/);
    fireEvent.press(lentilsRow);
    await settle();
    expect(await readLineNames(db)).toEqual([CHICKEN.name, 'Lentils, cooked']);
  });

  test('a full calculator rejects the food with a message', async () => {
    const db = await launchReference({
      foods: Array(100).fill(OLIVE_OIL),
      settings: MAN,
    });
    await pressButton(/^Add Chicken breast/);
    expect(screen.getByText(/holds up to 100 foods/)).toBeOnTheScreen();
    expect(await readLineNames(db)).not.toContain(CHICKEN.name);
  });
});

describe('the example day', () => {
  test('a serving opens its food', async () => {
    await launchReference({ settings: MAN });
    await pressButton(/^Almonds, Snack/);
    expect(screen.getByText('Nuts, almonds')).toBeOnTheScreen();
  });

  test('a failed write keeps the lines and does not open the calculator', async () => {
    const db = await launchReference({ foods: [EGG], settings: MAN });
    failNextWrite();
    await pressButton('Open in calculator');
    expect(getCard()).toBeOnTheScreen();
    expect(await readLineNames(db)).toEqual([EGG.name]);
  });
});
