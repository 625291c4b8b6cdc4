import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryProject, deleteTemporaryProject, runPrebuild } from './temporaryProject';
import { version } from '../../package.json';

describe.each([
  { entry: 'production', projectDirectory: '.', appId: 'app.velarc' },
  { entry: 'development', projectDirectory: 'dev', appId: 'app.velarc.dev' },
])('the Android project of the $entry entry', ({ projectDirectory, appId }) => {
  let temporaryRoot: string;

  function resolveAndroidPath(relativePath: string) {
    return path.join(temporaryRoot, projectDirectory, 'android', relativePath);
  }

  function readAndroidFile(relativePath: string) {
    return readFileSync(resolveAndroidPath(relativePath), 'utf8');
  }

  function readManifest(sourceSet: 'main' | 'release') {
    const manifestPath = resolveAndroidPath(`app/src/${sourceSet}/AndroidManifest.xml`);
    return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  }

  async function readApplicationAttributes() {
    return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main')).$;
  }

  async function readPermissions(sourceSet: 'main' | 'release', kind: 'declared' | 'removed') {
    const { manifest } = await readManifest(sourceSet);
    return (manifest['uses-permission'] ?? [])
      .filter((element) => (element.$['tools:node'] === 'remove') === (kind === 'removed'))
      .map((element) => element.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  beforeAll(() => {
    temporaryRoot = createTemporaryProject();
    runPrebuild(path.join(temporaryRoot, projectDirectory), 'android');
  });

  afterAll(() => deleteTemporaryProject(temporaryRoot));

  it('has its own application id', () => {
    expect(readAndroidFile('app/build.gradle')).toContain(`applicationId '${appId}'`);
  });

  it('takes its version from package.json', () => {
    expect(readAndroidFile('app/build.gradle')).toContain(`versionName "${version}"`);
  });

  it.each([
    ['HIGH_SAMPLING_RATE_SENSORS', 'sampling at 100 Hz'],
    ['VIBRATE', 'haptics'],
    ['INTERNET', 'the connection of a debug build to Metro'],
  ])('declares %s for %s', async (permission) => {
    expect(await readPermissions('main', 'declared')).toContain(permission);
  });

  it('removes the unused permissions that libraries declare', async () => {
    expect(await readPermissions('main', 'removed')).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes network and overlay access from release builds', async () => {
    expect(await readPermissions('release', 'removed')).toEqual([
      'INTERNET',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('is excluded from cloud backups', async () => {
    expect(await readApplicationAttributes()).toMatchObject({ 'android:allowBackup': 'false' });
  });

  it('raises the AsyncStorage size limit to 1024 MB', () => {
    expect(readAndroidFile('gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
  });

  it('locks the screen in portrait', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest('main'));

    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });

  it.each(['fontScale', 'density', 'uiMode'])(
    'keeps the Activity, and so the speech engine, when %s changes',
    async (change) => {
      const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest('main'));

      expect(activity.$['android:configChanges']?.split('|')).toContain(change);
    },
  );

  it('does not mirror the layout by device language', () => {
    expect(readAndroidFile('app/src/main/res/values/strings.xml')).toMatch(
      /name="ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  it('lets native views follow a right-to-left direction style', async () => {
    expect(await readApplicationAttributes()).toMatchObject({ 'android:supportsRtl': 'true' });
  });

  it('does not filter resources by language', () => {
    expect(readAndroidFile('app/build.gradle')).not.toContain('resourceConfigurations');
  });

  it('has no iOS string in its resources, which would fail the release lint', () => {
    expect(readAndroidFile('app/src/main/res/values-b+en/strings.xml')).toBe('<resources/>');
  });
});
