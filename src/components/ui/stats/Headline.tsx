import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinSpokenDetails } from '@/i18n/joinDetails';
import type { Quantity } from '@/i18n/quantity';
import { SPACING } from '@/theme/metrics';

import { QuantityText } from './QuantityText';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { TextColumn } from '../TextColumn';

const MIN_ACCESSORY_WIDTH = 100;

interface HeadlineProps {
  label: string;
  quantity: Quantity;
  /** Badges and comparisons, shown at the trailing edge. */
  children: ReactNode;
}

/** The main figure of a screen. */
export function Headline({ label, quantity, children }: HeadlineProps): ReactNode {
  return (
    <Row isJustified style={styles.headline}>
      <View
        accessible
        role="group"
        accessibilityLabel={joinSpokenDetails(label, quantity.text)}
        style={styles.figure}
      >
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <QuantityText quantity={quantity} variant="metric" color="accentText" />
      </View>
      <TextColumn minWidth={MIN_ACCESSORY_WIDTH} style={styles.accessory}>
        {children}
      </TextColumn>
    </Row>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-end', paddingTop: SPACING.xs },
  figure: { maxWidth: '100%' },
  accessory: { alignItems: 'flex-end', gap: SPACING.xs, paddingBottom: SPACING.sm },
});
