import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { isWorkoutError } from '@/logic/watch/linkState';

import { LiveSpeedCard } from './LiveSpeedCard';
import { SessionLink } from '../session/SessionLink';
import { Banner } from '../ui/cards/Banner';
import { WatchErrorCard } from '../watch/WatchErrorCard';

interface ActivityPanelProps {
  sessionStats: SessionStats | null;
}

/** The live chart or, between sessions, the notices that replace it. */
export function ActivityPanel({ sessionStats }: ActivityPanelProps): ReactNode {
  const status = useMeasurementStatus();
  const hasWatchError = useWatchStore(({ error }) => isWorkoutError(error));
  const hasNotice = hasWatchError || status !== 'idle' || sessionStats !== null;
  if (status === 'measuring' || !hasNotice) return <LiveSpeedCard />;

  // A watch error can outlast many phone sessions, so it does not replace their notices.
  return (
    <>
      <WatchErrorCard />
      <SessionNotice sessionStats={sessionStats} />
    </>
  );
}

/** Says why measuring is unavailable or was interrupted, or links to the session's summary. */
function SessionNotice({ sessionStats }: ActivityPanelProps): ReactNode {
  const { translate } = useLocalization();
  const status = useMeasurementStatus();
  const interruption = useMeasurementStore((state) => state.interruption);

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
  return sessionStats && <SessionLink stats={sessionStats} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
});
