import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { ICON_SIZE, RADIUS } from '@/theme/metrics';

import { PILL_HEIGHT } from './PathPill';
import type { Replay } from './useReplay';
import { layoutStyles } from '../ui/layoutStyles';
import { Touchable } from '../ui/Touchable';

export function PlayButton({ replay }: { replay: Replay }): ReactNode {
  const styles = useStyles();
  const { onAccent } = useColors();
  const { translate } = useLocalization();
  const GlyphComponent = replay.isPlaying ? Pause : Play;

  return (
    <Touchable
      accessibilityLabel={translate(replay.isPlaying ? 'path.pause' : 'path.play')}
      onPress={replay.togglePlayback}
      style={styles.target}
    >
      <View aria-hidden style={[layoutStyles.centered, styles.circle]}>
        <GlyphComponent size={ICON_SIZE.sm} color={onAccent} fill={onAccent} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  target: { justifyContent: 'center' },
  circle: {
    width: PILL_HEIGHT,
    height: PILL_HEIGHT,
    backgroundColor: colors.accent,
    borderRadius: RADIUS.full,
  },
}));
