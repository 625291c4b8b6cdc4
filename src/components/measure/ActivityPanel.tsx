import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { isWorkoutError } from '@/logic/watch/linkState';

import { LiveSpeedCard } from './LiveSpeedCard';
import { Banner } from '../Banner';
import { SessionLink } from '../session/SessionLink';
import { WatchErrorCard } from '../watch/WatchErrorCard';

/** The live chart or, between sessions, the most urgent notice in the chart's space. */
export function ActivityPanel({ sessionStats }: { sessionStats: SessionStats | null }): ReactNode {
  const { translate } = useLocalization();
  const status = useMeasurementStatus();
  const interruption = useMeasurementStore((state) => state.interruption);
  const hasWatchError = useWatchStore(({ error }) => isWorkoutError(error));

  if (status === 'measuring') return <LiveSpeedCard />;
  if (hasWatchError) return <WatchErrorCard />;
  if (status === 'unavailable') {
    return (
      <Banner
        tone="error"
        title={translate('measure.sensorsUnavailable')}
        message={translate('measure.sensorsUnavailableHint')}
        style={styles.notice}
      />
    );
  }
  if (interruption !== null) {
    return (
      <Banner
        glyph={CirclePause}
        title={translate('measure.interruption.title')}
        message={translate(`measure.interruption.${interruption}`)}
        style={styles.notice}
      />
    );
  }
  if (sessionStats !== null) return <SessionLink stats={sessionStats} style={styles.notice} />;
  return <LiveSpeedCard />;
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
});
