import { createHash } from 'node:crypto';
import { bundledCatalogue } from '../../src/data/catalogue';
import {
  connect,
  dumpTables,
  isBundled,
  launchDatabase,
} from '../support/sqlite';

// A phone reinstalls the catalogue only when its version differs.
test('the version in src/data/catalogue.ts follows the bundled content', async () => {
  const connection = connect();
  await launchDatabase(connection);
  const installed = JSON.stringify(
    await dumpTables(
      connection,
      table => isBundled(table) && table !== 'catalogue_version',
    ),
  );
  const fingerprint = createHash('sha256')
    .update(installed)
    .digest('hex')
    .slice(0, 8);
  expect(bundledCatalogue.version).toBe(`2018.04-${fingerprint}`);
});
