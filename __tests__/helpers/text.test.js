import fc from 'fast-check';
import {
  isLongerThan,
  limitCharacters,
  readName,
} from '../../src/helpers/text.helper';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([FAMILY, '🇬🇧', 'e\u0301', '👍🏽', '👩🏽‍❤️‍💋‍👨🏿', 'शि'])(
  '%s is one character',
  character => {
    expect(isLongerThan(character.repeat(40), 40)).toBe(false);
    expect(limitCharacters(character.repeat(41), 40)).toBe(
      character.repeat(40),
    );
  },
);

test('cuts where Intl.Segmenter would', () => {
  const piece = fc.constantFrom('a', ' ', 'ש', 'e\u0301', '🇯🇵', '🥚', FAMILY);
  fc.assert(
    fc.property(fc.string({ unit: piece }), fc.nat(12), (text, limit) => {
      const characters = Array.from(
        new Intl.Segmenter().segment(text),
        part => part.segment,
      );
      expect(limitCharacters(text, limit)).toBe(
        characters.slice(0, limit).join(''),
      );
    }),
    { seed: 4 },
  );
});

test('a pile of accents does not slip under the limit', () => {
  expect(isLongerThan(`a${'\u0301'.repeat(5000)}`, 60)).toBe(true);
});

test.each([
  ['  Eggs  ', 'Eggs'],
  ['Eggs\r\nand\0milk', 'Eggs and milk'],
  [` ${'x'.repeat(60)} `, 'x'.repeat(60)],
  [`"5%" <b>it's</b> חלב ${FAMILY}`, `"5%" <b>it's</b> חלב ${FAMILY}`],
])('reads the name %j', (typed, name) => {
  expect(readName(typed, 60)).toEqual({ name });
});

test.each(['', '   ', '\n', '\u200b \u200f'])('%j is no name', typed => {
  expect(readName(typed, 60)).toEqual({ error: 'Type a name first.' });
});

test('a name that is too long is refused, not cut', () => {
  expect(readName('x'.repeat(61), 60)).toEqual({
    error: 'Too long: use at most 60 characters.',
  });
});
