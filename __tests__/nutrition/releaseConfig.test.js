import { spawnSync } from 'node:child_process';
import { inRepo } from '../../scripts/paths';

/** Runs `script` in a child process, with the release Metro config as `config`. */
const runWithConfig = (apiKey, script) =>
  spawnSync(
    process.execPath,
    ['--eval', `const config = require('./metro.config.js'); ${script}`],
    {
      cwd: inRepo(),
      encoding: 'utf8',
      env: { ...process.env, EXPO_PUBLIC_FDC_API_KEY: apiKey },
    },
  );

const startBundle = apiKey =>
  runWithConfig(apiKey, 'config.transformer.getTransformOptions()');

const getCacheVersion = apiKey =>
  runWithConfig(apiKey, 'console.log(config.cacheVersion)').stdout;

test.each([
  ['', 'EXPO_PUBLIC_FDC_API_KEY is not set'],
  ['DEMO_KEY', 'EXPO_PUBLIC_FDC_API_KEY is DEMO_KEY'],
])('a release bundle fails with the API key "%s"', (apiKey, message) => {
  expect(startBundle(apiKey)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Error: ${message}`),
  });
});

test('a release bundle starts with any other API key', () => {
  expect(startBundle('dummy-value').status).toBe(0);
});

test("a changed API key invalidates Metro's cache", () => {
  expect(getCacheVersion('first')).not.toBe(getCacheVersion('second'));
});
