// Exports the iOS and Android production bundles and fails if either contains a module from dev/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

const REPOSITORY_ROOT = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'] as const;

// Source map paths start at the repository root.
const DEV_MODULE_PREFIX = '/dev/';
const REQUIRED_MODULE_PATH = '/src/services/deviceServices.ts';

const exportMetadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJsonFile(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...exportArguments], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  });
}

function checkBundle(platform: string, bundlePath: string): void {
  const modulePaths = sourceMapSchema.parse(readJsonFile(`${bundlePath}.map`)).sources;

  // Without this check, a change in the format of the paths would let every bundle pass.
  if (!modulePaths.includes(REQUIRED_MODULE_PATH)) {
    throw new Error(`The ${platform} source map does not list ${REQUIRED_MODULE_PATH}`);
  }

  const devModulePaths = modulePaths.filter((modulePath) =>
    modulePath.startsWith(DEV_MODULE_PREFIX),
  );
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} bundle contains dev/ modules:\n${devModulePaths.join('\n')}`);
  }

  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(1);
  console.log(`${platform}: ${sizeMb} MB, ${modulePaths.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'velarc-bundles-'));
try {
  exportBundles(outputDirectory);
  const metadataPath = path.join(outputDirectory, 'metadata.json');
  const { fileMetadata } = exportMetadataSchema.parse(readJsonFile(metadataPath));
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
