import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import english from '@/i18n/locales/en.json';

import { createTemporaryProject, deleteTemporaryProject, runPrebuild } from './temporaryProject';

// The app has no Esperanto file, so this one stands for a language that is added later.
const ADDED_LANGUAGE_FILE = {
  native: { motionUsage: 'Velarc mezuras "svingojn".', photoUsage: 'Konservi bildon.' },
};

describe('the iOS project', () => {
  let projectRoot: string;

  function readIosFile(relativePath: string) {
    return readFileSync(path.join(projectRoot, 'ios/Velarc', relativePath), 'utf8');
  }

  /** Returns Info.plist without the whitespace between its elements. */
  function readInfoPlist() {
    return readIosFile('Info.plist').replace(/>\s+</g, '><');
  }

  function listLanguageTags() {
    const fileNames = readdirSync(path.join(projectRoot, 'src/i18n/locales'));
    return fileNames.map((fileName) => path.basename(fileName, '.json'));
  }

  beforeAll(() => {
    projectRoot = createTemporaryProject();
    const addedFilePath = path.join(projectRoot, 'src/i18n/locales/eo.json');
    writeFileSync(addedFilePath, JSON.stringify(ADDED_LANGUAGE_FILE));
    runPrebuild(projectRoot, 'ios');
  });

  afterAll(() => deleteTemporaryProject(projectRoot));

  it('replaces the generic motion usage text with the English one', () => {
    expect(readInfoPlist()).toContain(
      `<key>NSMotionUsageDescription</key><string>${english.native.motionUsage}</string>`,
    );
  });

  it('has the permission text for Save Image', () => {
    expect(readInfoPlist()).toContain(
      `<key>NSPhotoLibraryAddUsageDescription</key><string>${english.native.photoUsage}</string>`,
    );
  });

  it('declares a scene delegate', () => {
    expect(readInfoPlist()).toContain(
      '<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>',
    );
  });

  it('leaves the start of React Native to the scene delegate', () => {
    expect(readIosFile('AppDelegate.swift')).not.toContain('startReactNative');
  });

  it('declares a localisation for each language file', () => {
    const expectedElements = listLanguageTags().map((tag) => `<string>${tag}</string>`);

    expect(readInfoPlist()).toContain(
      `<key>CFBundleLocalizations</key><array>${expectedElements.join('')}</array>`,
    );
  });

  it.each(['NSMotionUsageDescription', 'NSPhotoLibraryAddUsageDescription'])(
    'has %s for each language file',
    (key) => {
      for (const languageTag of listLanguageTags()) {
        expect(readIosFile(`Supporting/${languageTag}.lproj/InfoPlist.strings`)).toMatch(
          new RegExp(`^${key} = ".+";$`, 'm'),
        );
      }
    },
  );

  it('escapes double quotes in a translated motion usage text', () => {
    expect(readIosFile('Supporting/eo.lproj/InfoPlist.strings')).toContain(
      String.raw`NSMotionUsageDescription = "Velarc mezuras \"svingojn\".";`,
    );
  });

  it('excludes AsyncStorage from iCloud backups', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it('does not mirror the layout by device language', () => {
    expect(readInfoPlist()).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
  });

  it('follows the system appearance', () => {
    expect(readInfoPlist()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
  });

  it('locks the screen in portrait', () => {
    expect(readInfoPlist()).toMatch(
      /UISupportedInterfaceOrientations<\/key><array>(<string>\w+Portrait\w*<\/string>)+<\/array>/,
    );
  });

  it('turns off shake to undo before launch finishes', () => {
    expect(readIosFile('AppDelegate.swift')).toMatch(
      /application\.applicationSupportsShakeToEdit = false\n[^{}]*return super\.application\(application, didFinishLaunchingWithOptions/,
    );
  });
});
