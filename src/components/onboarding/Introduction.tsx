import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, SPACING } from '@/theme/metrics';

import { INTRO_PANELS, IntroPanel } from './IntroPanel';
import { SwipePager } from './SwipePager';
import { Button } from '../ui/Button';
import { DOT_SIZE } from '../ui/Dot';
import { Row } from '../ui/Row';
import { ScreenFooter } from '../ui/screen/Screen';

interface IntroductionProps {
  panelIndex: number;
  /** Next on the last panel passes `INTRO_PANELS.length`. */
  onPanelChange: (panelIndex: number) => void;
}

export function Introduction({ panelIndex, onPanelChange }: IntroductionProps): ReactNode {
  const styles = useStyles();
  const { translate } = useLocalization();

  return (
    <>
      <SwipePager pageIndex={panelIndex} onPageChange={onPanelChange}>
        {INTRO_PANELS.map(({ key }, index) => (
          <IntroPanel key={key} panelIndex={index} />
        ))}
      </SwipePager>
      <Row aria-hidden style={styles.pageDots}>
        {INTRO_PANELS.map(({ key }, index) => (
          <View key={key} style={[styles.dot, index === panelIndex && styles.currentDot]} />
        ))}
      </Row>
      <ScreenFooter>
        <Button
          label={translate('onboarding.next')}
          onPress={() => onPanelChange(panelIndex + 1)}
        />
      </ScreenFooter>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  pageDots: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.md },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  currentDot: { width: 3 * DOT_SIZE, backgroundColor: colors.accent },
}));
