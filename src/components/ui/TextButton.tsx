import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabelledAction {
  color?: ColorName;
}

export function TextButton({ label, onPress, color = 'accentText' }: TextButtonProps): ReactNode {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <AppText variant="bodyStrong" color={color} align="end">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
