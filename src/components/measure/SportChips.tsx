import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportOptions } from '@/hooks/useSportOptions';
import { useMeasurementStore } from '@/hooks/useStores';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { ChipGroup } from '../ui/inputs/ChipGroup';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';

export function SportChips(): ReactNode {
  const { surface, selected } = useSurfaceStyles();
  const { translate } = useLocalization();
  const isCompact = useIsCompactScreen();
  const selectSport = useMeasurementStore((state) => state.selectSport);
  const sportOptions = useSportOptions();
  const selectedSportId = useSelectedSport();

  return (
    <ChipGroup
      accessibilityLabel={translate('measure.sport')}
      options={sportOptions}
      selectedValue={selectedSportId}
      onSelect={selectSport}
      contentStyle={styles.chips}
      renderChip={({ value: sportId, label }, isSelected) => {
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <View
            style={[surface, styles.chip, isCompact && styles.compactChip, isSelected && selected]}
          >
            <Icon glyph={SPORT_GLYPHS[sportId]} size={isCompact ? 'md' : 'lg'} color={color} />
            <AppText variant="iconLabel" color={color}>
              {label}
            </AppText>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.xs },
  chip: {
    minWidth: 58,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  compactChip: { minWidth: 48, gap: 0, paddingVertical: SPACING.xs, borderRadius: RADIUS.sm },
});
