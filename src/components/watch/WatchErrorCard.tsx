import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useWatchStore } from '@/hooks/useStores';
import { isWorkoutError } from '@/logic/watch/linkState';

import { WatchStatusSheet } from './WatchStatusSheet';
import { Banner } from '../ui/cards/Banner';

/** Says why Start is blocked on the watch, and opens the steps that fix it. */
export function WatchErrorCard(): ReactNode {
  const { translate } = useLocalization();
  const error = useWatchStore((state) => state.error);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!isWorkoutError(error)) return null;

  return (
    <>
      <Banner
        tone="error"
        title={translate(`watch.errors.${error}.title`)}
        message={translate(`watch.errors.${error}.message`)}
        action={{ label: translate('watch.howToFix'), onPress: () => setIsSheetVisible(true) }}
        style={styles.banner}
      />
      <WatchStatusSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexGrow: 1 },
});
