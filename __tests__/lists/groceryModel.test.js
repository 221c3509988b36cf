import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  addItems,
  moveItem,
  removeCheckedItems,
  removeItem,
} from '../../src/helpers/grocery/edits.helper';
import { undoChange } from '../../src/helpers/grocery/undo.helper';
import {
  editGroceryItems,
  listGroceryItems,
  toggleGroceryItem,
  writeGroceryQuantity,
} from '../../src/storage/grocery.storage';
import { buildItem } from '../support/grocery';
import { launchDatabase } from '../support/sqlite';

const SOURCES = [
  { label: 'Raw chicken', foodId: 171077 },
  { label: 'Roast chicken', foodId: 171477 },
  { label: 'Soy isolate', foodId: 174276 },
  { label: `100% "Ben's" <b>`, foodId: null },
  { label: 'حليب 🥛', foodId: null },
];

/** Returns the model's unchecked row for `item`, appending it if absent. */
function addToModel(model, item) {
  if (!model.some(row => row.label === item.label)) model.push({ ...item });
  const row = model.find(({ label }) => label === item.label);
  row.checked = false;
  return row;
}

async function editAndUndo(db, edit) {
  const change = await editGroceryItems(db, edit);
  await editGroceryItems(db, items => undoChange(items, change));
}

/** Each operation mutates `model`, a plain array, and applies the same change to `db`. */
const LIST_OPERATIONS = {
  addItem(db, model, { item }) {
    addToModel(model, item);
    return editGroceryItems(db, items => addItems(items, [{ item }]));
  },
  addIngredient(db, model, { item, grams }) {
    const wasChecked = model.some(
      row => row.label === item.label && row.checked,
    );
    const row = addToModel(model, item);
    if (/^(\d+ g)?$/.test(row.quantityText)) {
      const currentGrams = wasChecked
        ? 0
        : parseInt(row.quantityText || '0', 10);
      row.quantityText = `${currentGrams + grams} g`;
    }
    return editGroceryItems(db, items => addItems(items, [{ item, grams }]));
  },
  clearChecked(db, model) {
    model.splice(0, model.length, ...model.filter(row => !row.checked));
    return editGroceryItems(db, removeCheckedItems);
  },
  undoAddIngredient: (db, _model, { item, grams }) =>
    editAndUndo(db, items => addItems(items, [{ item, grams }])),
  undoClearChecked: db => editAndUndo(db, removeCheckedItems),
};

/** As `LIST_OPERATIONS`, for the existing row at `index`. */
const ROW_OPERATIONS = {
  toggleItem(db, model, { index }) {
    model[index].checked = !model[index].checked;
    return toggleGroceryItem(db, model[index].id);
  },
  setQuantity(db, model, { index, quantityText }) {
    model[index].quantityText = quantityText;
    return writeGroceryQuantity(db, model[index].id, quantityText);
  },
  moveItem(db, model, { index, offset }) {
    const [row] = model.splice(index, 1);
    model.splice(Math.max(0, index + offset), 0, row);
    return editGroceryItems(db, items => moveItem(items, row.id, offset));
  },
  removeItem(db, model, { index }) {
    const [row] = model.splice(index, 1);
    return editGroceryItems(db, items => removeItem(items, row.id));
  },
  undoRemoveItem: (db, model, { index }) =>
    editAndUndo(db, items => removeItem(items, model[index].id)),
};

const OPERATIONS = { ...LIST_OPERATIONS, ...ROW_OPERATIONS };

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  source: fc.constantFrom(...SOURCES),
  index: fc.nat(SOURCES.length - 1),
  offset: fc.integer({ min: -4, max: 4 }),
  grams: fc.integer({ min: 1, max: 900 }),
  quantityText: fc.constantFrom('', '250 g', '2', '2 tubs', "½ o'clock 🥚"),
});

test('random operations on SQLite agree with an in-memory array', async () => {
  const db = await launchDatabase();
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
      async steps => {
        await db.run('DELETE FROM grocery_items');
        const model = [];
        for (const { name, source, index, ...parameters } of steps) {
          if (name in ROW_OPERATIONS && model.length === 0) continue;
          await OPERATIONS[name](db, model, {
            ...parameters,
            index: index % model.length,
            item: buildItem(source.label, { ...source, id: randomUUID() }),
          });
          expect(await listGroceryItems(db)).toEqual(model);
        }
      },
    ),
    { seed: 4, numRuns: 60 },
  );
});
