import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSettingsStore } from '@/hooks/useStores';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { LANGUAGE_TAGS, LANGUAGES } from '@/i18n/languages';
import { FOLLOW_DEVICE } from '@/logic/models/settings';
import { BUTTON_HEIGHT } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { StorageNotice } from '../storage/StorageNotice';
import { Button } from '../ui/Button';
import { Card } from '../ui/cards/Card';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';

export function LanguageSheet(sheetProps: SheetVisibilityProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { translate } = useLocalization();
  const selectedLanguage = useSettingsStore((state) => state.settings.language);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <Sheet title={translate('settings.language')} {...sheetProps}>
      <StorageNotice />
      <Card style={styles.frame}>
        <Picker
          accessibilityLabel={translate('settings.language')}
          selectedValue={selectedLanguage}
          onValueChange={(language) => updateSettings({ language })}
          dropdownIconColor={colors.accentText}
          itemStyle={{ color: colors.textPrimary }}
          style={styles.picker}
        >
          <Picker.Item value={FOLLOW_DEVICE} label={translate('settings.followDevice')} />
          {LANGUAGE_TAGS.map((tag) => (
            <Picker.Item key={tag} value={tag} label={LANGUAGES[tag].nativeName} />
          ))}
        </Picker>
      </Card>
      <Button label={translate('common.done')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { paddingVertical: 0, backgroundColor: colors.surfaceRaised },
  picker: {
    minHeight: BUTTON_HEIGHT,
    color: colors.textPrimary,
    fontSize: TEXT_VARIANTS.button.fontSize,
    backgroundColor: colors.surfaceRaised,
    borderWidth: 0,
  },
}));
