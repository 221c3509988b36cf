import { withoutProgrammeNote } from '../foodName.helper';

export const MAX_SEARCH_LENGTH = 200;

/** A bracket or double quote is a word of its own. A point or slash stays only inside a number: 3.25%, 1/8. */
const WORD = /[()[\]"]|(?:\d[./](?=\d)|[^\s,;:!?./()[\]"-])+/g;
const PUNCTUATION = /[,;:!?./'-]/g;

/** Lower case, with no accents, and a keyboard's plain marks in place of typographic ones. */
function fold(text: string): string {
  if (/^[ -_a-z]*$/.test(text)) return text.toLowerCase();
  return text
    .replace(/[‘’‚‛ʼ′´`]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/[®™©\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‐-―−]/g, '-')
    .replace(/⁄/g, '/')
    .replace(/æ/g, 'ae')
    .replace(/œ/g, 'oe');
}

export const splitWords = (text: string): string[] =>
  fold(text).replace(/'/g, '').match(WORD) ?? [];

/** The marks that `splitWords` leaves out. */
export const punctuationIn = (text: string): string[] => [
  ...new Set(fold(text).match(PUNCTUATION)),
];

/** The distinct words of `text`, or its punctuation marks if it has no words. */
export function parseSearchWords(text: string): string[] {
  const truncatedText = withoutProgrammeNote(text.slice(0, MAX_SEARCH_LENGTH));
  const words = [...new Set(splitWords(truncatedText))];
  return words.length > 0 ? words : punctuationIn(truncatedText);
}
