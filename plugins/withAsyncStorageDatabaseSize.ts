import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

// A regular player would reach the default of 6 MB in months.
// The database grows only as it is used.
const DATABASE_SIZE_LIMIT_MB = 1024;

/** Raises the size limit of AsyncStorage's SQLite database on Android. */
export default function withAsyncStorageDatabaseSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_LIMIT_MB),
    );
    return modConfig;
  });
}
