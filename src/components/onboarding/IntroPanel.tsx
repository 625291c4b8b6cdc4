import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

import { CalibrationIllustration } from './CalibrationIllustration';
import { GripIllustration } from './GripIllustration';
import { SwingIllustration } from './SwingIllustration';
import { AppText } from '../ui/AppText';
import { ScreenScrollView } from '../ui/screen/Screen';

export const INTRO_PANELS = [
  { key: 'grip', Illustration: GripIllustration },
  { key: 'start', Illustration: SwingIllustration },
  { key: 'calibrate', Illustration: CalibrationIllustration },
] as const;

export function IntroPanel({ panelIndex }: { panelIndex: number }): ReactNode {
  const { translate } = useLocalization();
  const { key, Illustration } = INTRO_PANELS[panelIndex];

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <Illustration />
        </View>
      </View>
      <AppText variant="label" color="accentText">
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
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xl },
  illustration: { flexGrow: 1, minHeight: 110, marginVertical: SPACING.sm },
});
