import { inRepo } from './paths';
import { runExpo } from './runExpo';

runExpo(inRepo('dev'), ['start', '--web', ...process.argv.slice(2)]);
