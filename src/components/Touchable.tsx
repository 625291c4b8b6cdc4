import { createContext, useContext, useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';

/** Decides whether a press that began at the Unix time `pressStartMs` counts as a tap. */
export const TapFilterContext = createContext<(pressStartMs: number) => boolean>(() => true);

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onPressIn' | 'style'> {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a labelled 44 pt target with pressed and disabled states. */
export function Touchable({
  onPress,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isTap = useContext(TapFilterContext);
  const pressStartMsRef = useRef<number | null>(null);

  function handlePressIn(): void {
    pressStartMsRef.current = Date.now();
  }

  function handlePress(): void {
    const pressStartMs = pressStartMsRef.current;
    pressStartMsRef.current = null;
    // A screen reader activates a control without a press-in event.
    if (pressStartMs === null || isTap(pressStartMs)) onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
