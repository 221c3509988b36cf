import type { Catalogue } from '../types/catalogue.type';

export const bundledCatalogue: Catalogue = {
  // USDA's release, then a fingerprint of the installed tables. When they
  // change, catalogueVersion.test.js fails and prints the value to put here.
  version: '2018.04-ac75388d',
  load: async () => (await import('./content')).content,
};
