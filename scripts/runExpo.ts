import { spawnSync } from 'node:child_process';

// With these, Expo's CLI needs neither the internet nor a display.
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs Expo's CLI in a project folder, and ends this process if it fails. */
export function runExpo(
  cwd: string,
  args: string[],
  env: Record<string, string> = {},
) {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd,
      stdio: 'inherit',
      env: { ...SELF_CONTAINED, ...process.env, ...env },
    },
  );
  if (status !== 0) process.exit(status ?? 1);
}
