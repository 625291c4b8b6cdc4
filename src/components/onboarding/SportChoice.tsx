import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useMeasurementStore, useSettingsStore } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { GripGuide } from '../grip/GripGuide';
import { HandednessControl } from '../players/HandednessControl';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { ScreenFooter, ScreenScrollView } from '../ui/screen/Screen';

const MIN_ILLUSTRATION_HEIGHT = 130;

/**
 * The last step. Each choice is stored when it is made, so it persists across Back and a restart.
 * Setting `onboardingDone` makes the root layout show Measure.
 */
export function SportChoice(): ReactNode {
  const { translate } = useLocalization();
  const isCompact = useIsCompactScreen();
  const sportId = useSelectedSport();
  const { handed } = useSelectedPlayer();
  const selectSport = useMeasurementStore((state) => state.selectSport);
  const selectHandedness = useMeasurementStore((state) => state.selectHandedness);
  const updateSettings = useSettingsStore((state) => state.updateSettings);

  return (
    <>
      <ScreenScrollView contentContainerStyle={isCompact ? styles.compactContent : styles.content}>
        <View>
          <AppText role="heading" variant={isCompact ? 'headerTitle' : 'screenTitle'}>
            {translate('onboarding.sport.title')}
          </AppText>
          <AppText color="textSecondary">{translate('onboarding.sport.body')}</AppText>
        </View>
        <GripGuide
          sportId={sportId}
          onSelectSport={selectSport}
          minIllustrationHeight={MIN_ILLUSTRATION_HEIGHT}
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Row isJustified>
          <AppText variant="bodyStrong">{translate('onboarding.sport.hand')}</AppText>
          <HandednessControl
            accessibilityLabel={translate('onboarding.sport.hand')}
            handed={handed}
            onSelect={selectHandedness}
          />
        </Row>
        <Button
          label={translate('onboarding.finish')}
          onPress={() => updateSettings({ onboardingDone: true })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  compactContent: { gap: SPACING.sm, paddingBottom: 0 },
});
