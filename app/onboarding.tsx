import { useEffect, useState, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';

import { Introduction } from '@/components/onboarding/Introduction';
import { INTRO_PANELS } from '@/components/onboarding/IntroPanel';
import { SportChoice } from '@/components/onboarding/SportChoice';
import { Wordmark } from '@/components/ui/brand/Wordmark';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/screen/Screen';
import { TextButton } from '@/components/ui/TextButton';
import { useLocalization } from '@/hooks/useLocalization';
import { SPACING } from '@/theme/metrics';

const SPORT_STEP_INDEX = INTRO_PANELS.length;

export default function OnboardingScreen(): ReactNode {
  const { translate } = useLocalization();
  const [stepIndex, setStepIndex] = useState(0);
  const isSportStep = stepIndex === SPORT_STEP_INDEX;

  useEffect(() => {
    if (Platform.OS !== 'android' || stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  return (
    <Screen>
      <Row isJustified style={styles.header}>
        <Wordmark />
        <TextButton
          label={translate(isSportStep ? 'common.back' : 'onboarding.skip')}
          color="textSecondary"
          onPress={() => setStepIndex(isSportStep ? stepIndex - 1 : SPORT_STEP_INDEX)}
        />
      </Row>
      {isSportStep ? (
        <SportChoice />
      ) : (
        <Introduction panelIndex={stepIndex} onPanelChange={setStepIndex} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg },
});
