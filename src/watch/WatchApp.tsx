import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { FontScalingContext } from '@/components/ui/AppText';
import { LocalizationContext } from '@/hooks/useLocalization';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { createLocalization } from '@/i18n/localization';
import type { DeviceLocale } from '@/logic/models/deviceLocale';

import { WatchFace } from './face/WatchFace';
import type { ControllerProps } from './watchController';

interface WatchAppProps extends ControllerProps {
  deviceLocale: DeviceLocale;
}

/** The root view of the watch: always dark, in the language and unit that the phone last sent. */
export function WatchApp({ controller, deviceLocale }: WatchAppProps): ReactNode {
  const language = useStore(controller.faceStore, (state) => state.settings.language);
  const unit = useStore(controller.faceStore, (state) => state.settings.unit);
  const localization = useMemo(
    () => createLocalization({ language, unit }, deviceLocale),
    [language, unit, deviceLocale],
  );

  return (
    <LocalizationContext value={localization}>
      <ColorSchemeContext value="dark">
        <FontScalingContext value={false}>
          <WatchFace controller={controller} />
        </FontScalingContext>
      </ColorSchemeContext>
    </LocalizationContext>
  );
}
