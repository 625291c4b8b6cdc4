import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { ChipGroup } from './ChipGroup';
import type { ChoiceProps } from './choiceProps';
import { useSurfaceStyles } from '../cards/useSurfaceStyles';

export function FilterPills<Value>(choiceProps: ChoiceProps<Value>): ReactNode {
  const { surface, selected } = useSurfaceStyles();

  return (
    <ChipGroup
      {...choiceProps}
      renderChip={({ label }, isSelected) => (
        <View style={[surface, styles.pill, isSelected && selected]}>
          <AppText
            variant="captionStrong"
            color={isSelected ? 'accentText' : 'textSecondary'}
            align="center"
          >
            {label}
          </AppText>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});
