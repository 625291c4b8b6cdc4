import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import { version } from './package.json';

export const APP_ID = 'app.velarc';

const BACKGROUND_COLOR = '#0C0B0A';
const LOCALES_DIRECTORY = path.join(__dirname, 'src/i18n/locales');

const nativeTextsSchema = z.object({
  motionUsage: z.string().min(1),
  photoUsage: z.string().min(1),
});
const localeFileSchema = z.object({ native: nativeTextsSchema });

function listLanguageTags(): string[] {
  return readdirSync(LOCALES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'));
}

/** Returns the permission texts of `languageTag`, by their Info.plist keys. */
function readUsageTexts(languageTag: string): Record<string, string> {
  const filePath = path.join(LOCALES_DIRECTORY, `${languageTag}.json`);
  const result = localeFileSchema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) throw new Error(`${filePath} lacks native.motionUsage or native.photoUsage`);
  const { motionUsage, photoUsage } = result.data.native;
  // "Save Image" in the share sheet needs the second one.
  return { NSMotionUsageDescription: motionUsage, NSPhotoLibraryAddUsageDescription: photoUsage };
}

function createNativeLocales(languageTags: string[]): ExpoConfig['locales'] {
  return Object.fromEntries(
    languageTags.map((languageTag) => {
      // Prebuild writes the value between double quotes in InfoPlist.strings without escaping it.
      const ios = mapValues(readUsageTexts(languageTag), (text) => text.replace(/["\\]/g, '\\$&'));
      return [languageTag, { ios }];
    }),
  );
}

export default function createAppConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const languageTags = listLanguageTags();
  const englishUsageTexts = readUsageTexts('en');
  // Expo resolves paths from projectRoot, which is dev/ for the development entry.
  const repositoryRoot = path.relative(projectRoot, __dirname) || '.';

  return {
    name: 'Velarc',
    slug: 'velarc',
    scheme: 'velarc',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${repositoryRoot}/assets/icon.png`,
    locales: createNativeLocales(languageTags),
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...englishUsageTexts, RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      backgroundColor: BACKGROUND_COLOR,
      adaptiveIcon: {
        foregroundImage: `${repositoryRoot}/assets/adaptive-icon.png`,
        monochromeImage: `${repositoryRoot}/assets/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      // Without this permission expo-sensors delivers about 5 Hz on Android 12 and later.
      permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
      blockedPermissions: [
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      // The generated /_sitemap route would list the source files in a release build.
      ['expo-router', { sitemap: false }],
      // iOS 27 stops an app at launch unless it adopts the scene life cycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-sensors', { motionPermission: englishUsageTexts.NSMotionUsageDescription }],
      [
        'expo-localization',
        {
          // The root view's `direction` follows the app's language. Native mirroring would follow
          // the device's language, and is fixed at launch.
          supportsRTL: false,
          // On Android the list also filters resources, with wrong qualifiers for he, id and zh.
          supportedLocales: { ios: languageTags },
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${repositoryRoot}/assets/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      `${repositoryRoot}/plugins/withAsyncStorageDatabaseSize`,
      `${repositoryRoot}/plugins/withDisplaySizeChanges`,
      `${repositoryRoot}/plugins/withOfflineReleaseManifest`,
      `${repositoryRoot}/plugins/withShakeToEditDisabled`,
    ],
  };
}
