import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSettingsStore } from '@/hooks/useStores';
import { APPEARANCE_VALUES, FOLLOW_DEVICE } from '@/logic/models/settings';

import { StorageNotice } from '../storage/StorageNotice';
import { CardList } from '../ui/cards/CardList';
import { ListRow } from '../ui/cards/ListRow';
import { Icon } from '../ui/Icon';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';
import { Touchable } from '../ui/Touchable';

export const APPEARANCES = {
  dark: { glyph: Moon, labelKey: 'settings.appearances.dark' },
  light: { glyph: Sun, labelKey: 'settings.appearances.light' },
  [FOLLOW_DEVICE]: { glyph: Smartphone, labelKey: 'settings.followDevice' },
} as const;

export function AppearanceSheet(sheetProps: SheetVisibilityProps): ReactNode {
  const { translate } = useLocalization();
  const selectedAppearance = useSettingsStore((state) => state.settings.appearance);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <Sheet title={translate('settings.appearance')} {...sheetProps}>
      <StorageNotice />
      <CardList>
        {APPEARANCE_VALUES.map((appearance) => {
          const { glyph, labelKey } = APPEARANCES[appearance];
          const isSelected = appearance === selectedAppearance;
          return (
            <Touchable
              key={appearance}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={translate(labelKey)}
              onPress={() => updateSettings({ appearance })}
            >
              <ListRow glyph={glyph} label={translate(labelKey)}>
                {isSelected && <Icon glyph={Check} color="accentText" />}
              </ListRow>
            </Touchable>
          );
        })}
      </CardList>
    </Sheet>
  );
}
