import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Row } from '@/components/ui/Row';
import { useLocalization } from '@/hooks/useLocalization';
import { SPORT_IDS } from '@/logic/models/sport';
import { SPACING } from '@/theme/metrics';

import type { ControllerProps } from '../watchController';

/** Cycles through the sports in both directions. */
export function SportPicker({ controller }: ControllerProps): ReactNode {
  const { translate, direction } = useLocalization();
  const sportId = useStore(controller.faceStore, (state) => state.settings.sportId);
  const isRightToLeft = direction === 'rtl';

  function selectAdjacentSport(indexOffset: -1 | 1): void {
    const index = SPORT_IDS.indexOf(sportId) + indexOffset;
    controller.selectSport(SPORT_IDS[(index + SPORT_IDS.length) % SPORT_IDS.length]);
  }

  return (
    <Row gap="xs" style={styles.picker}>
      <IconButton
        glyph={isRightToLeft ? ChevronRight : ChevronLeft}
        accessibilityLabel={translate('watch.face.previousSport')}
        onPress={() => selectAdjacentSport(-1)}
      />
      <LiveText variant="bodyStrong" align="center" numberOfLines={2} style={styles.sportName}>
        {translate(`sports.${sportId}`)}
      </LiveText>
      <IconButton
        glyph={isRightToLeft ? ChevronLeft : ChevronRight}
        accessibilityLabel={translate('watch.face.nextSport')}
        onPress={() => selectAdjacentSport(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: SPACING.lg },
  // The buttons' touch targets extend under the name.
  sportName: { flex: 1, pointerEvents: 'none' },
});
