import { loadEnvFile } from './loadEnvFile';
import { inRepo } from './paths';
import { runExpo } from './runExpo';

loadEnvFile();
runExpo(inRepo('dev'), ['start', '--web', ...process.argv.slice(2)]);
