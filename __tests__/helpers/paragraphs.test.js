import { credits } from '../../src/data/credits';
import { paragraphsOf } from '../../src/helpers/paragraphs.helper';

const extractWords = text => text.match(/\w+/g);

test('joins wrapped lines and splits at blank or ruled lines', () => {
  expect(paragraphsOf('Title\n-----\n  One\n  two\n\n\nThree\n')).toEqual([
    'Title',
    'One two',
    'Three',
  ]);
});

test.each(credits)(
  'keeps every word of the $work licence',
  ({ licenceText }) => {
    expect(extractWords(paragraphsOf(licenceText).join(' '))).toEqual(
      extractWords(licenceText),
    );
  },
);
