import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useHasSeveralPlayers } from '@/hooks/usePlayer';

import { PlayerSwitcher } from '../players/PlayerSwitcher';
import { HeaderBar, ScreenTitle } from '../ui/screen/ScreenHeader';
import { SourceControl } from '../watch/SourceControl';

/** With several players, the selected one's name replaces the title. */
export function MeasureHeader(): ReactNode {
  const { translate } = useLocalization();
  const hasSeveralPlayers = useHasSeveralPlayers();
  const isTextEnlarged = useWindowDimensions().fontScale > 1;

  return (
    <HeaderBar style={!isTextEnlarged && styles.singleLine}>
      <PlayerSwitcher variant="title" />
      {!hasSeveralPlayers && (
        <ScreenTitle style={styles.title}>{translate('tabs.measure')}</ScreenTitle>
      )}
      <SourceControl />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  singleLine: { flexWrap: 'nowrap' },
  title: { flexGrow: 1 },
});
