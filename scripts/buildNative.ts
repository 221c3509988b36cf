import { readFileSync, statSync } from 'node:fs';
import { loadEnvFile } from './loadEnvFile';
import { inRepo } from './paths';
import { runExpo } from './runExpo';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

const readJson = <T>(file: string): T =>
  JSON.parse(readFileSync(inRepo('dist', file), 'utf8'));

loadEnvFile();
runExpo(inRepo(), ['export', '-p', 'android', '-p', 'ios', '--source-maps']);

const { fileMetadata } = readJson<ExportMetadata>('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/App.tsx')) {
    throw new Error(
      `The ${platform} source map does not name files from the root, so it cannot be checked.`,
    );
  }
  const fromDev = sources.filter(source => source.startsWith('/dev/'));
  if (fromDev.length > 0) {
    throw new Error(
      `The ${platform} bundle contains files from dev/: ${fromDev.join(', ')}`,
    );
  }
  const megabytes = statSync(inRepo('dist', bundle)).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, nothing from dev/`,
  );
}
