import { useEffect, useState } from 'react';

import { useLocalization } from './useLocalization';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** Returns whether the app's language has an on-device voice. It is true until the check finishes. */
export function useHasOfflineVoice(): boolean {
  const { appLifecycle } = useServices();
  const { speaker } = useStores();
  const { localeTag } = useLocalization();
  const [availabilityByLocale, setAvailabilityByLocale] = useState<Record<string, boolean>>({});

  useEffect(() => {
    function checkVoice(): void {
      void speaker.findVoice().then((voice) => {
        setAvailabilityByLocale((availability) => ({
          ...availability,
          [localeTag]: voice !== null,
        }));
      });
    }

    checkVoice();
    // The user can install a voice in the system settings and come back.
    return appLifecycle.onForeground(checkVoice);
  }, [speaker, appLifecycle, localeTag]);

  return availabilityByLocale[localeTag] ?? true;
}
