import { existsSync } from 'node:fs';
import { inRepo } from './paths';
import { runExpo } from './runExpo';

// Expo reads .env only from its project root, which is dev/.
if (existsSync(inRepo('.env'))) process.loadEnvFile(inRepo('.env'));

runExpo(inRepo('dev'), ['start', '--web', ...process.argv.slice(2)]);
