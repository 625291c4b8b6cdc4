import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import type { TranslationKey } from '@/i18n/translator';
import type { WorkoutError } from '@/logic/watch/linkState';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Banner } from '../ui/cards/Banner';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';

export function WatchFixSteps({ error }: { error: WorkoutError }): ReactNode {
  const styles = useStyles();
  const { translate, formatNumber } = useLocalization();
  const stepKeys: TranslationKey[] = [
    `watch.errors.${error}.openStep`,
    `watch.errors.${error}.fixStep`,
    'watch.retryStep',
  ];

  return (
    <>
      <Banner
        tone="error"
        title={translate(`watch.errors.${error}.title`)}
        message={translate(`watch.errors.${error}.message`)}
      />
      <AppText role="heading" variant="label" color="textSecondary">
        {translate('watch.howToFix')}
      </AppText>
      {stepKeys.map((stepKey, index) => (
        <Row key={stepKey} accessible gap="md">
          <View style={styles.stepNumber}>
            <AppText variant="bodyStrong" color="accentText" align="center">
              {formatNumber(index + 1)}
            </AppText>
          </View>
          <AppText style={layoutStyles.fill}>{translate(stepKey)}</AppText>
        </Row>
      ))}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepNumber: {
    minWidth: SPACING.xxl,
    minHeight: SPACING.xxl,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentSurface,
  },
}));
