import CirclePause from 'lucide-react-native/icons/circle-pause';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentSession } from '@/hooks/useCurrentSession';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useMeasurementStatus } from '@/hooks/useMeasurementStatus';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useSportSwings } from '@/hooks/useSportSwings';
import { useMeasurementStore, useWatchStore } from '@/hooks/useStores';
import type { SessionStats } from '@/logic/stats/sessionStats';
import { isWorkoutError } from '@/logic/watch/linkState';
import { IDLE_TIMEOUT_MINUTES } from '@/store/measurement/sessionController';

import { ActivityCard } from './ActivityCard';
import { SensorNotice } from './SensorNotice';
import { openProgramme } from '../programme/navigation';
import { ProgrammeCard } from '../programme/ProgrammeCard';
import { useProgrammeId } from '../programme/useProgramme';
import { SessionLink } from '../session/SessionLink';
import { openSession } from '../shell/navigation';
import { Banner } from '../ui/cards/Banner';
import { WatchErrorCard } from '../watch/WatchErrorCard';

interface ActivityPanelProps {
  sessionStats: SessionStats | null;
}

/** The charts or, between sessions, the notices and the programme that replace them. */
export function ActivityPanel({ sessionStats }: ActivityPanelProps): ReactNode {
  const status = useMeasurementStatus();
  const sportSwings = useSportSwings(useSelectedSport());
  const hasWatchError = useWatchStore(({ error }) => isWorkoutError(error));
  const hasTimedOut = useMeasurementStore((state) => state.hasTimedOut);
  const isCompact = useIsCompactScreen();
  const programmeCard = useProgrammeId() !== undefined && (
    <ProgrammeCard variant="next" onPress={openProgramme} />
  );
  const isProgrammeSession = useCurrentSession()?.workout?.plan.programme !== undefined;
  const hasProblem = hasWatchError || hasTimedOut || status !== 'idle';

  if (status === 'measuring') return <ActivityCard swings={sessionStats?.swings ?? []} />;
  if (!hasProblem && !sessionStats) return programmeCard || <ActivityCard swings={sportSwings} />;
  if (!hasProblem && programmeCard && isProgrammeSession) return programmeCard;

  // A watch error can persist across phone sessions, so it does not replace their notices.
  return (
    <>
      <WatchErrorCard />
      <SessionNotice sessionStats={sessionStats} />
      {!hasProblem && !isCompact && programmeCard}
    </>
  );
}

/** Says why measuring is unavailable or ended without Stop, and links to the session's summary. */
function SessionNotice({ sessionStats }: ActivityPanelProps): ReactNode {
  const { translate } = useLocalization();
  const status = useMeasurementStatus();
  const interruption = useMeasurementStore((state) => state.interruption);
  const hasTimedOut = useMeasurementStore((state) => state.hasTimedOut);
  const isWatchClosed = useMeasurementStore(
    (state) => state.source === 'watch' && state.interruption === 'background',
  );
  const summaryAction = sessionStats
    ? { label: translate('measure.summary'), onPress: () => openSession(sessionStats.sessionId) }
    : undefined;

  if (status === 'unavailable') return <SensorNotice style={styles.notice} />;
  if (interruption !== null) {
    return (
      <Banner
        glyph={CirclePause}
        title={translate('measure.interruption.title')}
        message={translate(isWatchClosed ? 'watch.closed' : `measure.interruption.${interruption}`)}
        action={summaryAction}
        style={styles.notice}
      />
    );
  }
  if (hasTimedOut) {
    return (
      <Banner
        glyph={TimerOff}
        message={translate('measure.idleTimeout', { count: IDLE_TIMEOUT_MINUTES })}
        action={summaryAction}
        style={styles.notice}
      />
    );
  }
  return sessionStats && <SessionLink stats={sessionStats} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
});
