import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const REPOSITORY_ROOT = path.join(__dirname, '../..');

const PREBUILD_INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'dev/app.config.ts',
  'dev/package.json',
  'package.json',
  'plugins',
  'src/i18n/locales',
];

/** Copies the inputs of `expo prebuild`, which edits its project, and returns the copy's root. */
export function createTemporaryProject() {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'velarc-prebuild-'));
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, inputPath), path.join(projectRoot, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectRoot, 'node_modules'),
    'junction',
  );
  return projectRoot;
}

export function deleteTemporaryProject(projectRoot: string) {
  rmSync(projectRoot, { recursive: true });
}

export function runPrebuild(projectRoot: string, platform: 'ios' | 'android') {
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: projectRoot,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}
