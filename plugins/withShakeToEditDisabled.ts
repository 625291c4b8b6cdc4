import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

/** Stops a swing after text entry from opening the "Undo Typing" dialog on iOS. */
export default function withShakeToEditDisabled(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    application.applicationSupportsShakeToEdit = false',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
      offset: 0,
      tag: 'shake-to-edit',
      comment: '//',
    }).contents;
    return modConfig;
  });
}
