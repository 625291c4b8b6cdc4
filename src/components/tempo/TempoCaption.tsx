import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { SwingTempo } from '@/logic/models/swing';
import { getTempoRatio } from '@/logic/stats/tempoStats';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { NO_VALUE } from '../ui/stats/QuantityText';

/** A line under the gauge. It shows a dash without a `tempo`, so that the gauge does not move. */
export function TempoCaption({ tempo }: { tempo: SwingTempo | undefined }): ReactNode {
  const { translate, formatRatio } = useLocalization();
  const ratio = tempo ? formatRatio(getTempoRatio(tempo)).text : NO_VALUE;

  return (
    <AppText variant="captionStrong" color="textSecondary" align="center" style={styles.caption}>
      {translate('tempo.value', { ratio })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: { marginBottom: SPACING.xs },
});
