import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Row } from '../Row';

interface LabelledFieldProps {
  label: string;
  /** Shown opposite `label`. */
  caption?: string;
  children: ReactNode;
}

/** An input under a section title. It has no card, because the input has its own border. */
export function LabelledField({ label, caption, children }: LabelledFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Row isJustified>
        <AppText role="heading" variant="sectionTitle">
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginTop: SPACING.xs },
});
