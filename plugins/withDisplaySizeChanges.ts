import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const ADDED_CONFIG_CHANGES = ['fontScale', 'density'];

/**
 * Keeps the Android Activity through a change of font or display size. expo-speech shuts its engine
 * down when the Activity is destroyed, and never starts it again.
 */
export default function withDisplaySizeChanges(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const configChanges = attributes['android:configChanges']?.split('|') ?? [];
    attributes['android:configChanges'] = [
      ...new Set([...configChanges, ...ADDED_CONFIG_CHANGES]),
    ].join('|');
    return modConfig;
  });
}
