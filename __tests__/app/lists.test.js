import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { addFavourite } from '../../src/storage/favourites.storage';
import {
  editGroceryItems,
  listGroceryItems,
} from '../../src/storage/grocery.storage';
import { pressControl } from '../support/controls';
import { buildItem, getLabels } from '../support/grocery';
import { renderApp, settle } from '../support/renderApp';
import { connect, launchDatabase } from '../support/sqlite';

const SOY_ISOLATE_ID = 174276;
const MISSING_FOOD_ID = 1;
const WRITE_FAILURE = "Couldn't save that change. Please try again.";

const connection = connect();
let db;

beforeAll(async () => {
  db = await launchDatabase(connection);
});
beforeEach(() =>
  db.exec(
    'PRAGMA query_only = OFF; DELETE FROM grocery_items; DELETE FROM favourites',
  ),
);

const rejectWrites = () => db.exec('PRAGMA query_only = ON');
const getCheckbox = name => screen.getByRole('checkbox', { name });
const getAddField = () => screen.getByLabelText('Add an item');
const getRenderedLabels = () =>
  screen
    .queryAllByRole('checkbox')
    .map(checkbox => checkbox.props.accessibilityLabel);

async function performAction(element, actionName) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await settle();
}

async function openLists() {
  await renderApp({ openDatabase: async () => connection });
  await pressControl('tab', 'Lists');
}

describe('favourites', () => {
  async function openFavourites(foodId) {
    await addFavourite(db, {
      foodId,
      name: 'Stored name',
      addedAt: '2027-01-01',
    });
    await openLists();
  }

  test('the remove accessibility action removes a favourite', async () => {
    await openFavourites(SOY_ISOLATE_ID);
    await performAction(
      screen.getByTestId(`food-row-${SOY_ISOLATE_ID}`),
      'remove',
    );
    expect(screen.getByText('Star foods to see them here')).toBeOnTheScreen();
  });

  test('a missing food is marked and keeps its stored name', async () => {
    await openFavourites(MISSING_FOOD_ID);
    expect(screen.getByText('Stored name')).toBeOnTheScreen();
    expect(screen.getByText('Food no longer available')).toBeOnTheScreen();
  });

  test('a missing food can be removed', async () => {
    await openFavourites(MISSING_FOOD_ID);
    await pressControl('button', 'Remove Stored name');
    expect(screen.getByText('Star foods to see them here')).toBeOnTheScreen();
  });

  test('the empty state links to Foods', async () => {
    await openLists();
    await pressControl('button', 'Browse foods');
    expect(screen.getByLabelText('Search foods')).toBeOnTheScreen();
  });
});

describe('grocery', () => {
  async function openGrocery(items = [buildItem('Eggs'), buildItem('Tofu')]) {
    await editGroceryItems(db, () => items);
    await openLists();
    await pressControl('radio', 'Grocery');
  }

  async function addCustomItem(text) {
    fireEvent.changeText(getAddField(), text);
    await pressControl('button', 'Add item');
  }

  async function typeEggsQuantity(text) {
    await pressControl('button', /^Quantity for Eggs/);
    fireEvent.changeText(screen.getByLabelText('Quantity for Eggs'), text);
    await settle();
  }

  test('a custom label is trimmed before its length is checked', async () => {
    await openGrocery([]);
    await addCustomItem(`  ${'a'.repeat(60)}  `);
    expect(getRenderedLabels()).toEqual(['a'.repeat(60)]);
  });

  test.each([
    ['Type a name first.', '   '],
    ['Too long: use at most 60 characters.', 'a'.repeat(61)],
  ])('an invalid label is rejected with %j', async (expectedError, text) => {
    await openGrocery([]);
    await addCustomItem(text);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getRenderedLabels()).toEqual([]);
  });

  test('a double tap on Add adds one item without an error', async () => {
    await openGrocery([]);
    fireEvent.changeText(getAddField(), 'Rice');
    fireEvent.press(screen.getByLabelText('Add item'));
    await pressControl('button', 'Add item');
    expect(getRenderedLabels()).toEqual(['Rice']);
    expect(screen.queryByText('Type a name first.')).toBeNull();
  });

  test('a draft label survives a change of segment', async () => {
    await openGrocery([]);
    fireEvent.changeText(getAddField(), 'Rice');
    await pressControl('radio', 'Favourites');
    await pressControl('radio', 'Grocery');
    expect(getAddField()).toHaveDisplayValue('Rice');
  });

  test('a quantity is stored without a blur event', async () => {
    await openGrocery();
    await typeEggsQuantity('2 boxes');
    expect((await listGroceryItems(db))[0].quantityText).toBe('2 boxes');
  });

  test('hiding the keyboard closes the quantity input', async () => {
    await openGrocery();
    await typeEggsQuantity('12');
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
    await settle();
    expect(screen.getByLabelText('Quantity for Eggs: 12')).toBeOnTheScreen();
  });

  test.each([
    ['moveDown', 'Eggs', ['Tofu', 'Eggs']],
    ['moveUp', 'Tofu', ['Tofu', 'Eggs']],
    ['remove', 'Eggs', ['Tofu']],
  ])(
    'the %s accessibility action on %s is stored',
    async (action, label, expectedLabels) => {
      await openGrocery();
      await performAction(getCheckbox(label), action);
      expect(getLabels(await listGroceryItems(db))).toEqual(expectedLabels);
    },
  );

  test('a row has no accessibility action that would move it out of bounds', async () => {
    await openGrocery();
    const getActionLabels = name =>
      getLabels(getCheckbox(name).props.accessibilityActions);
    expect(getActionLabels('Eggs')).toEqual(['Move down', 'Remove']);
    expect(getActionLabels('Tofu')).toEqual(['Move up', 'Remove']);
  });

  test('consecutive removals can all be undone', async () => {
    await openGrocery();
    await performAction(getCheckbox('Eggs'), 'remove');
    await performAction(getCheckbox('Tofu'), 'remove');
    await pressControl('button', 'Undo');
    await pressControl('button', 'Undo');
    expect(getRenderedLabels()).toEqual(['Eggs', 'Tofu']);
  });

  test('a missing food is marked and keeps its label', async () => {
    await openGrocery([buildItem('Eggs', { foodId: MISSING_FOOD_ID })]);
    expect(getRenderedLabels()).toEqual(['Eggs. Food no longer available']);
    expect(screen.getByText('Food no longer available')).toBeOnTheScreen();
  });

  test('a failed toggle is reported and rolled back', async () => {
    await openGrocery();
    await rejectWrites();
    await pressControl('checkbox', 'Eggs');
    expect(screen.getByText(WRITE_FAILURE)).toBeOnTheScreen();
    expect(getCheckbox('Eggs')).not.toBeChecked();
  });

  test('a failed quantity edit shows the stored quantity', async () => {
    await openGrocery([buildItem('Eggs', { quantityText: '6' })]);
    await rejectWrites();
    await typeEggsQuantity('12');
    expect(screen.getByLabelText('Quantity for Eggs: 6')).toBeOnTheScreen();
  });

  test('a failed add returns the label to the field', async () => {
    await openGrocery([]);
    await rejectWrites();
    await addCustomItem('Rice');
    expect(getRenderedLabels()).toEqual([]);
    expect(getAddField()).toHaveDisplayValue('Rice');
  });
});
