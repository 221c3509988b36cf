import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The two foods that the fixture's rows refer to. */
export const CHICKEN_ID = 171477;
export const LENTILS_ID = 172421;

const FIXTURE_PATH = path.join(__dirname, '../fixtures/release-1.0.0.db');
const tempDirectory = mkdtempSync(path.join(tmpdir(), 'proteinary-'));
let copyCount = 0;

afterAll(() => rmSync(tempDirectory, { recursive: true }));

/** Copies a database of release 1.0.0 that has rows in every user table, and returns the copy's path. */
export function copyReleaseFixture() {
  const copyPath = path.join(tempDirectory, `${copyCount++}.db`);
  copyFileSync(FIXTURE_PATH, copyPath);
  return copyPath;
}
