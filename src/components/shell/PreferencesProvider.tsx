import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useForegroundValue } from '@/hooks/useForegroundValue';
import { LocalizationContext } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { useSettingsStore } from '@/hooks/useStores';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { createLocalization } from '@/i18n/localization';
import { FOLLOW_DEVICE } from '@/logic/models/settings';
import { COLOR_PALETTES } from '@/theme/colors';

import { layoutStyles } from '../ui/layoutStyles';

/** Applies the language, layout direction, unit and colour scheme of the settings. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { language, unit, appearance } = useSettingsStore((state) => state.settings);

  const deviceLocale = useForegroundValue(services.locale.getDeviceLocale);
  const localization = useMemo(
    () => createLocalization({ language, unit }, deviceLocale),
    [language, unit, deviceLocale],
  );

  const deviceColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = appearance === FOLLOW_DEVICE ? deviceColorScheme : appearance;

  useEffect(() => {
    services.appearance.setNativeAppearance(appearance);
  }, [services, appearance]);

  const rootStyle = {
    direction: localization.direction,
    backgroundColor: COLOR_PALETTES[colorScheme].background,
  };

  return (
    <LocalizationContext value={localization}>
      <ColorSchemeContext value={colorScheme}>
        <GestureHandlerRootView style={[layoutStyles.fill, rootStyle]}>
          {children}
        </GestureHandlerRootView>
      </ColorSchemeContext>
    </LocalizationContext>
  );
}
