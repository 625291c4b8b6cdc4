import { useEffect, useState } from 'react';

import { useLocalization } from './useLocalization';
import { useServices } from './useServices';

/** Returns whether the app's language has an on-device voice. It is true until the check finishes. */
export function useHasOfflineVoice(): boolean {
  const { speech, appLifecycle } = useServices();
  const { localeTag } = useLocalization();
  const [availabilityByLocale, setAvailabilityByLocale] = useState<Record<string, boolean>>({});

  useEffect(() => {
    function checkVoice(): void {
      void speech.findOfflineVoice(localeTag).then((voice) => {
        setAvailabilityByLocale((availability) => ({
          ...availability,
          [localeTag]: voice !== null,
        }));
      });
    }

    checkVoice();
    // The user can install a voice in the system settings and come back.
    return appLifecycle.onForeground(checkVoice);
  }, [speech, appLifecycle, localeTag]);

  return availabilityByLocale[localeTag] ?? true;
}
