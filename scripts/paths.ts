import path from 'node:path';

/** A path inside the repository, wherever the script is run from. */
export const inRepo = (...parts: string[]) =>
  path.resolve(__dirname, '..', ...parts);
