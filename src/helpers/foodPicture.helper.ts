import { pictureWords } from '../data/pictureWords';

const pictureOfWord = new Map(
  Object.entries(pictureWords).flatMap(([picture, words]) =>
    words.split(', ').map(word => [word, picture] as const),
  ),
);

/**
 * Chooses a picture from the leading parts of a USDA name. Within a part, the
 * last known word decides: "Chicken soup" is a soup.
 */
export function pictureFor(name: string, groupPicture: string): string {
  for (const part of name.toLowerCase().split(',', 2)) {
    const words = part.match(/[a-z]+/g) ?? [];
    for (let at = words.length - 1; at >= 0; at--) {
      const picture =
        pictureOfWord.get(`${words[at - 1]} ${words[at]}`) ??
        pictureOfWord.get(words[at]);
      if (picture) return picture;
    }
  }
  return groupPicture;
}
