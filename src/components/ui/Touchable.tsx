import { createContext, useContext, useId, useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { isUnintendedSecondTap, type Tap } from '@/logic/doubleTap';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

/** The press event of a touch follows its press-out event within this time, or not at all. */
const MAX_PRESS_EVENT_DELAY_MS = 100;

/** Decides whether a press that began at the Unix time `pressStartMs` counts as a tap. */
export const TapFilterContext = createContext<(pressStartMs: number) => boolean>(() => true);

/** Shared by all controls, because the two taps of a double tap can reach different ones. */
let lastAcceptedTap: Tap | undefined;

/** Records `tap` and returns true, unless it is the unintended half of a double tap. */
function acceptTap(tap: Tap): boolean {
  if (lastAcceptedTap && isUnintendedSecondTap(tap, lastAcceptedTap)) return false;
  lastAcceptedTap = tap;
  return true;
}

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'onPressIn' | 'style'> {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default, which dims the control. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/**
 * The base of every control: a labelled 44 pt target with pressed and disabled states. It ignores
 * the second tap of a double tap, unless it received the first with the same label and state.
 */
export function Touchable({
  onPress,
  style,
  pressedStyle = styles.pressed,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  const isTap = useContext(TapFilterContext);
  const lastTouchRef = useRef<{ startMs: number; endMs: number; tap: Tap }>(null);
  const controlKey = [
    useId(),
    pressableProps.accessibilityLabel,
    pressableProps['aria-checked'],
    pressableProps['aria-expanded'],
  ].join();

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    const { timestamp: timestampMs, pageX: x, pageY: y } = nativeEvent;
    const tap = { timestampMs, x, y, controlKey };
    lastTouchRef.current = { startMs: Date.now(), endMs: Infinity, tap };
  }

  function handlePressOut(): void {
    if (lastTouchRef.current) lastTouchRef.current.endMs = Date.now();
  }

  function handlePress(): void {
    const touch = lastTouchRef.current;
    // A screen reader activates a control without a touch.
    const isTouch = touch !== null && Date.now() - touch.endMs <= MAX_PRESS_EVENT_DELAY_MS;
    if (!isTouch || (isTap(touch.startMs) && acceptTap(touch.tap))) onPress();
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
        pressed && pressedStyle,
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
