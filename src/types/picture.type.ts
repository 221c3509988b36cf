/**
 * Maps a Noto emoji name to the comma-separated words and phrases that
 * select it. Matching ignores case and the plural endings "s" and "es".
 */
export type PictureWords = Record<string, string>;
