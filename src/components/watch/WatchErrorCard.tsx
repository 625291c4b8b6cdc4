import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useWatchStore } from '@/hooks/useStores';
import { isWorkoutError } from '@/logic/watch/linkState';

import { WatchStatusSheet } from './WatchStatusSheet';
import { Banner } from '../ui/cards/Banner';
import { useSheet } from '../ui/screen/useSheet';

/** Says why Start is blocked on the watch, and opens the steps that fix it. */
export function WatchErrorCard(): ReactNode {
  const { translate } = useLocalization();
  const error = useWatchStore((state) => state.error);
  const { sheetProps, openSheet } = useSheet();
  if (!isWorkoutError(error)) return null;

  return (
    <>
      <Banner
        tone="error"
        title={translate(`watch.errors.${error}.title`)}
        message={translate(`watch.errors.${error}.message`)}
        action={{ label: translate('watch.howToFix'), onPress: openSheet }}
        style={styles.banner}
      />
      <WatchStatusSheet {...sheetProps} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1 },
});
