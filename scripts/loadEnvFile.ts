import { existsSync } from 'node:fs';
import { inRepo } from './paths';

/**
 * Loads the root .env into `process.env`, if it exists. Expo's own loader would
 * not find it from dev/, and writes the values it loads to .expo/dev/logs.
 */
export function loadEnvFile() {
  if (existsSync(inRepo('.env'))) process.loadEnvFile(inRepo('.env'));
}
