import clamp from 'lodash/clamp';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { RADIUS, SPACING, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { LiveText } from '../LiveText';
import { Row } from '../Row';
import { TextColumn } from '../TextColumn';
import { Touchable } from '../Touchable';

interface NumberStepperProps {
  label: string;
  value: number;
  /** Defaults to `value` as a whole number. */
  valueText?: string;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

/** A row of a `CardList` that changes a number with a minus and a plus button. */
export function NumberStepper({
  label,
  value,
  valueText,
  range: { min, max, step },
  onChange,
}: NumberStepperProps): ReactNode {
  const styles = useStyles();
  const { translate, formatNumber } = useLocalization();

  function renderButton(change: number): ReactNode {
    const nextValue = clamp(value + change, min, max);
    const action = translate(change > 0 ? 'common.increase' : 'common.decrease');

    return (
      <Touchable
        accessibilityLabel={joinSpokenDetails(label, action)}
        disabled={nextValue === value}
        onPress={() => onChange(nextValue)}
        style={[layoutStyles.centered, styles.button]}
      >
        <Icon glyph={change > 0 ? Plus : Minus} size="md" color="accentText" />
      </Touchable>
    );
  }

  return (
    <Row isJustified style={styles.row}>
      <TextColumn>
        <AppText>{label}</AppText>
      </TextColumn>
      <Row gap="xs">
        {renderButton(-step)}
        <LiveText variant="valueSmall" align="center" style={styles.value}>
          {valueText ?? formatNumber(value)}
        </LiveText>
        {renderButton(step)}
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: SPACING.md, paddingVertical: TIGHT_SPACING.sm },
  button: { borderRadius: RADIUS.full, backgroundColor: colors.surfaceRaised },
  value: { minWidth: 52 },
}));
