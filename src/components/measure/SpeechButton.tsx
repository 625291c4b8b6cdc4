import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';

import { useHasOfflineVoice } from '@/hooks/useHasOfflineVoice';
import { useLocalization } from '@/hooks/useLocalization';
import { useSettingsStore, useToastStore } from '@/hooks/useStores';
import { createStylesHook } from '@/hooks/useTheme';
import { BUTTON_HEIGHT } from '@/theme/metrics';

import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

/** Turns spoken speed on and off. Without an offline voice it stays off, and a tap says why. */
export function SpeechButton(): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const styles = useStyles();
  const { translate } = useLocalization();
  const isSpeechEnabled = useSettingsStore((state) => state.settings.isSpeechEnabled);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showMessage = useToastStore((state) => state.showMessage);
  const hasOfflineVoice = useHasOfflineVoice();
  const isOn = isSpeechEnabled && hasOfflineVoice;
  const offGlyph = hasOfflineVoice ? VolumeX : VolumeOff;

  function handlePress(): void {
    if (hasOfflineVoice) void updateSettings({ isSpeechEnabled: !isSpeechEnabled });
    else showMessage({ messageKey: 'settings.speechUnavailable' });
  }

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={translate('settings.speech')}
      accessibilityHint={hasOfflineVoice ? undefined : translate('settings.speechUnavailable')}
      onPress={handlePress}
      style={[
        surface,
        layoutStyles.centered,
        styles.button,
        isOn && selected,
        !hasOfflineVoice && styles.unavailable,
      ]}
    >
      <Icon glyph={isOn ? Volume2 : offGlyph} color={isOn ? 'accentText' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: BUTTON_HEIGHT / 2 },
  unavailable: {
    backgroundColor: colors.background,
    borderColor: colors.textSecondary,
    borderStyle: 'dashed',
    opacity: 0.7,
  },
}));
