import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** The longest emoji has 15 UTF-16 units. Beyond this, piled-up accents count as further characters. */
const UNITS_A_CHARACTER = 16;
const CONTROLS = /[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g;
const VISIBLE = /[^\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0f]/;

/** The first `limit` characters as a reader counts them, so that no emoji or accent is cut in half. */
export function limitCharacters(text: string, limit: number): string {
  let kept = '';
  let count = 0;
  for (const character of splitGraphemes(text)) {
    count += Math.ceil(character.length / UNITS_A_CHARACTER);
    if (count > limit) break;
    kept += character;
  }
  return kept;
}

export const isLongerThan = (text: string, limit: number) =>
  limitCharacters(text, limit).length < text.length;

/** Turns the line breaks and other control characters of pasted text into spaces. */
export const onOneLine = (text: string) => text.replace(CONTROLS, ' ');

/** A typed name, trimmed, or why it will not do. */
export function readName(
  typed: string,
  limit: number,
): { name: string; error?: undefined } | { name?: undefined; error: string } {
  const name = onOneLine(typed).trim();
  if (!VISIBLE.test(name)) return { error: 'Type a name first.' };
  if (isLongerThan(name, limit))
    return { error: `Too long: use at most ${limit} characters.` };
  return { name };
}
