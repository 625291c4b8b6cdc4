import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { CalibrationIllustration } from './CalibrationIllustration';
import { SwingIllustration } from './SwingIllustration';
import { GripIllustration } from '../grip/GripIllustration';
import { AppText } from '../ui/AppText';
import { IllustrationFrame } from '../ui/IllustrationFrame';
import { ScreenScrollView } from '../ui/screen/Screen';

const MIN_ILLUSTRATION_HEIGHT = 110;

export const INTRO_PANELS = [
  { key: 'grip', illustration: <GripIllustration sportId="tennis" /> },
  { key: 'start', illustration: <SwingIllustration /> },
  { key: 'calibrate', illustration: <CalibrationIllustration /> },
] as const;

export function IntroPanel({ panelIndex }: { panelIndex: number }): ReactNode {
  const { translate } = useLocalization();
  const { key, illustration } = INTRO_PANELS[panelIndex];

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <IllustrationFrame minHeight={MIN_ILLUSTRATION_HEIGHT}>{illustration}</IllustrationFrame>
      <AppText variant="label" color="accentText" style={styles.step}>
        {translate('onboarding.step', { step: panelIndex + 1, total: INTRO_PANELS.length })}
      </AppText>
      <View accessible role="heading">
        <AppText variant="screenTitle">{translate(`onboarding.${key}.title`)}</AppText>
        <AppText variant="screenTitle" color="accentText">
          {translate(`onboarding.${key}.titleAccent`)}
        </AppText>
      </View>
      <AppText variant="bodyLarge" color="textSecondary">
        {translate(`onboarding.${key}.body`)}
      </AppText>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.xl },
  step: { marginTop: SPACING.sm },
});
