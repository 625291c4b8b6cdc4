import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { useLocalization } from '@/hooks/useLocalization';
import { useColors } from '@/hooks/useTheme';
import { normalizeLine } from '@/logic/userText';
import { SPACING } from '@/theme/metrics';

import { TextField } from './TextField';
import { AppText } from '../AppText';
import { LiveText } from '../LiveText';
import { Row } from '../Row';

interface CountedTextFieldProps extends TextInputProps {
  label: string;
  value: string;
  /** Shown by the counter only. `maxLength` would count UTF-16 code units, and split a grapheme. */
  maxGraphemeCount: number;
  errorMessage: string | null;
}

/** A one-line field with its label, a character counter and its error. */
export function CountedTextField({
  label,
  maxGraphemeCount,
  errorMessage,
  ...inputProps
}: CountedTextFieldProps): ReactNode {
  const colors = useColors();
  const { formatNumber } = useLocalization();
  const graphemeCount = countGraphemes(normalizeLine(inputProps.value));
  const counter = `${formatNumber(graphemeCount)} / ${formatNumber(maxGraphemeCount)}`;

  return (
    <View style={styles.field}>
      <Row isJustified>
        <AppText variant="label" color="textSecondary">
          {label}
        </AppText>
        <AppText
          variant="caption"
          color={graphemeCount > maxGraphemeCount ? 'danger' : 'textSecondary'}
        >
          {counter}
        </AppText>
      </Row>
      <TextField
        accessibilityLabel={label}
        autoComplete="off"
        returnKeyType="done"
        style={errorMessage !== null && { borderColor: colors.danger }}
        {...inputProps}
      />
      {errorMessage !== null && (
        <LiveText isAlert variant="caption" color="danger">
          {errorMessage}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
