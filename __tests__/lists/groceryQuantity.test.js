import {
  limitQuantityEdit,
  mergeQuantity,
} from '../../src/helpers/grocery/quantity.helper';

describe('mergeQuantity with 100 g', () => {
  test.each([
    ['', '100 g'],
    ['  ', '100 g'],
    ['200 g', '300 g'],
    [' 200G ', '300 g'],
    ['200 grams', '300 g'],
    ['0,5 g', '100.5 g'],
    ['1400 g', '1500 g'],
  ])('turns %j into %j', (quantityText, expected) => {
    expect(mergeQuantity({ quantityText, checked: false }, 100)).toBe(expected);
  });

  test('replaces the grams of a checked item', () => {
    expect(mergeQuantity({ quantityText: '200 g', checked: true }, 100)).toBe(
      '100 g',
    );
  });

  test.each([
    '2',
    '2 bags',
    '1 kg',
    '1,500 g',
    '200 g, smoked',
    `${'9'.repeat(25)} g`,
  ])('keeps the custom text %j', quantityText => {
    expect(mergeQuantity({ quantityText, checked: false }, 100)).toBe(
      quantityText,
    );
  });

  test('keeps the custom text of a checked item', () => {
    expect(mergeQuantity({ quantityText: '2 tubs', checked: true }, 100)).toBe(
      '2 tubs',
    );
  });
});

describe('limitQuantityEdit', () => {
  const error = 'Use at most 40 characters.';
  const family = '👨‍👩‍👧‍👦';

  test('accepts 40 graphemes', () => {
    expect(limitQuantityEdit('', family.repeat(40))).toEqual({
      text: family.repeat(40),
    });
  });

  test('truncates appended text at a grapheme boundary', () => {
    const text = 'a'.repeat(39);
    expect(limitQuantityEdit(text, text + family + family)).toEqual({
      text: text + family,
      error,
    });
  });

  test('rejects an insertion that would truncate existing text', () => {
    const text = 'a'.repeat(40);
    expect(limitQuantityEdit(text, `2 ${text}`)).toEqual({ text, error });
  });

  test('replaces a pasted line break with a space', () => {
    expect(limitQuantityEdit('', '2\r\ntubs')).toEqual({ text: '2 tubs' });
  });
});
