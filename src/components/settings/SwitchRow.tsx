import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { RADIUS, TRANSITION_DURATION_MS } from '@/theme/metrics';

import { ListRow, type ListRowProps } from '../ui/cards/ListRow';
import { Touchable } from '../ui/Touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends ListRowProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

/** Draws its own switch, because the native one mirrors with the device's language, not the app's. */
export function SwitchRow({ isOn, isDisabled, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const travel = useLocalization().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? travel : 0, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.label}
      accessibilityHint={rowProps.description}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <ListRow {...rowProps}>
        <View
          style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabledTrack]}
        >
          <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbStyle]} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Only the switch dims when disabled, so that the reason stays readable.
  row: { opacity: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.full,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.accent },
  disabledTrack: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.textSecondary,
  },
  activeThumb: { backgroundColor: colors.switchThumb },
}));
