import { inRepo } from './paths';
import { runExpo } from './runExpo';

runExpo(inRepo('dev'), ['export', '--platform', 'web'], {
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_FDC_API_KEY: '',
});
