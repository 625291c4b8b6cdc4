import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '@/hooks/useClock';
import { useDayFormatter } from '@/hooks/useDayFormatter';
import { useLocalization } from '@/hooks/useLocalization';
import { useWatchStore } from '@/hooks/useStores';
import { getTimeInZone } from '@/logic/time/timeZones';
import { isWorkoutError } from '@/logic/watch/linkState';
import { SPACING } from '@/theme/metrics';

import { LinkDiagram } from './LinkDiagram';
import { LINK_STATUS_COLORS } from './linkStatusColors';
import { WatchFixSteps } from './WatchFixSteps';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { LiveText } from '../ui/LiveText';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';

function LastContact(): ReactNode {
  const { translate, formatDate } = useLocalization();
  const formatDay = useDayFormatter();
  const timeZone = useTimeZone();
  const lastMessageAt = useWatchStore((state) => state.lastMessageAt);
  if (lastMessageAt === null) return null;

  const localTime = getTimeInZone(Date.parse(lastMessageAt), timeZone);
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {translate('watch.lastContact', {
        day: formatDay(localTime),
        time: formatDate(localTime, 'time'),
      })}
    </AppText>
  );
}

/** Explains the link status or, if Start is blocked on the watch, how to fix that. */
export function WatchStatusSheet(sheetProps: SheetVisibilityProps): ReactNode {
  const { translate } = useLocalization();
  const status = useWatchStore((state) => state.status);
  const error = useWatchStore((state) => state.error);
  const isSaveFailing = useWatchStore((state) => state.isSaveFailing);

  return (
    <Sheet {...sheetProps} title={translate('watch.title')}>
      <View style={styles.status}>
        <LinkDiagram status={status} />
        <LiveText variant="button" color={LINK_STATUS_COLORS[status]} align="center">
          {translate(`watch.status.${status}`)}
        </LiveText>
        {status === 'notConnected' && <LastContact />}
      </View>
      {isWorkoutError(error) ? (
        <WatchFixSteps error={error} />
      ) : (
        <AppText align="center">
          {translate(isSaveFailing ? 'watch.saveFailed' : `watch.explanation.${status}`)}
        </AppText>
      )}
      <Button
        variant="secondary"
        label={translate('common.done')}
        onPress={sheetProps.onClose}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs },
  button: { marginTop: SPACING.sm },
});
