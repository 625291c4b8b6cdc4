import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFastestOtherKmh } from '@/hooks/useFastestOtherKmh';
import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecord } from '@/hooks/useRecord';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import type { SwingSummary } from '@/logic/models/swing';
import { hasReachedGoal } from '@/logic/stats/goals';
import { SPACING } from '@/theme/metrics';

import { MARKER_ICONS } from './GaugeMarkers';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { layoutStyles } from '../../ui/layoutStyles';
import { Row } from '../../ui/Row';

/** Names the gauge's markers, and highlights those that `lastSwing` reached. */
export function GaugeLegend({ lastSwing }: { lastSwing: SwingSummary | undefined }): ReactNode {
  const { translate, formatSpeed, formatGoalSpeed } = useLocalization();
  const sportId = useSelectedSport();
  const record = useRecord(sportId);
  const goalKmh = useGoalKmh(sportId);

  function renderRecordEntry(): ReactNode {
    if (record === undefined) return null;
    if (record.id === lastSwing?.id) return <NewRecordEntry record={record} />;
    // Without its speed, the label would read as a description of `lastSwing`.
    return (
      <LegendEntry kind="record" label={translate('common.record')}>
        <AppText variant="caption" color="textSecondary">
          {formatSpeed(record.maxSpeedKmh).text}
        </AppText>
      </LegendEntry>
    );
  }

  function renderGoalEntry(): ReactNode {
    if (goalKmh === undefined) return null;
    if (lastSwing && hasReachedGoal(lastSwing.maxSpeedKmh, goalKmh)) {
      return <LegendEntry kind="goal" label={translate('goal.reached')} isReached />;
    }
    const speed = formatGoalSpeed(goalKmh).text;
    return <LegendEntry kind="goal" label={translate('measure.goalMarker', { speed })} />;
  }

  return (
    <Row gap="lg" style={styles.legend}>
      {renderRecordEntry()}
      {renderGoalEntry()}
    </Row>
  );
}

/** A sport's first swing is a record without a margin. */
function NewRecordEntry({ record }: { record: SwingSummary }): ReactNode {
  const { translate, formatSpeedDifference } = useLocalization();
  const previousRecordKmh = useFastestOtherKmh(record.id, record.sportId);

  return (
    <LegendEntry kind="record" label={translate('measure.newRecord')} isReached>
      {previousRecordKmh !== undefined && (
        <AppText variant="captionStrong" color="success">
          {formatSpeedDifference(record.maxSpeedKmh, previousRecordKmh).value}
        </AppText>
      )}
    </LegendEntry>
  );
}

interface LegendEntryProps extends PropsWithChildren {
  kind: keyof typeof MARKER_ICONS;
  label: string;
  isReached?: boolean;
}

function LegendEntry({ kind, label, isReached, children }: LegendEntryProps): ReactNode {
  return (
    <Row accessible testID={`gauge-${kind}-legend`} gap="xs" style={layoutStyles.shrink}>
      <Icon {...MARKER_ICONS[kind]} size="sm" />
      <AppText
        variant={isReached ? 'captionStrong' : 'caption'}
        color={isReached ? MARKER_ICONS[kind].color : 'textSecondary'}
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The minimum height keeps the gauge from moving when the first record appears.
  legend: {
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignContent: 'center',
    rowGap: 0,
    minHeight: SPACING.xl,
  },
});
