/** Lower case, without accents. */
const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const splitWords = (text: string): string[] =>
  fold(text).match(/[^\s,]+/g) ?? [];
