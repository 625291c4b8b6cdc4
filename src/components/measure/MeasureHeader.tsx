import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useHasSeveralPlayers } from '@/hooks/usePlayer';

import { PlayerSwitcher } from '../players/PlayerSwitcher';
import { AppText } from '../ui/AppText';
import { HeaderBar } from '../ui/screen/ScreenHeader';
import { SourceControl } from '../watch/SourceControl';

/** With several players, the selected one's name replaces the title. */
export function MeasureHeader(): ReactNode {
  const { translate } = useLocalization();
  const hasSeveralPlayers = useHasSeveralPlayers();
  const isCompact = useIsCompactScreen();
  const hasLargeText = useHasLargeText();

  return (
    <HeaderBar style={!hasLargeText && styles.singleLine}>
      <PlayerSwitcher variant="title" />
      {!hasSeveralPlayers && (
        <AppText
          role="heading"
          variant={isCompact ? 'sectionTitle' : 'headerTitle'}
          style={styles.title}
        >
          {translate('tabs.measure')}
        </AppText>
      )}
      <SourceControl />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  singleLine: { flexWrap: 'nowrap' },
  title: { flexGrow: 1 },
});
