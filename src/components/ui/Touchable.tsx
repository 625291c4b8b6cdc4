import { createContext, useContext, useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme/metrics';

/** The press event of a touch follows its press-out event within this time, or not at all. */
const MAX_PRESS_EVENT_DELAY_MS = 100;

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
  const lastTouchRef = useRef({ startMs: -Infinity, endMs: -Infinity });

  function handlePressIn(): void {
    lastTouchRef.current = { startMs: Date.now(), endMs: Infinity };
  }

  function handlePressOut(): void {
    lastTouchRef.current.endMs = Date.now();
  }

  function handlePress(): void {
    const { startMs, endMs } = lastTouchRef.current;
    // A screen reader activates a control without a touch.
    const isTouch = Date.now() - endMs <= MAX_PRESS_EVENT_DELAY_MS;
    if (!isTouch || isTap(startMs)) onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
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
