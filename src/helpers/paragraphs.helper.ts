const RULED_LINE = /^-+$/gm;

/** Undoes the line breaks of a plain-text file, so that it can wrap to a phone's width. */
export const paragraphsOf = (text: string) =>
  text
    .replace(RULED_LINE, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
