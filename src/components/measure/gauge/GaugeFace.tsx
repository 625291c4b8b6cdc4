import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { GaugeDial } from './GaugeDial';
import { GAUGE_SIZE } from './gaugeGeometry';
import { LEFT_TO_RIGHT_STYLE } from '../../ui/layoutStyles';

interface GaugeFaceProps extends PropsWithChildren {
  accessibilityLabel: string;
  /** Relative to `GAUGE_SIZE`. */
  scale: number;
}

/** The dial, as one accessible image. `children` are the arc and the texts that lie over it. */
export function GaugeFace({ accessibilityLabel, scale, children }: GaugeFaceProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={[
        LEFT_TO_RIGHT_STYLE,
        { width: GAUGE_SIZE.width * scale, height: GAUGE_SIZE.height * scale },
      ]}
    >
      <GaugeDial scale={scale} />
      {children}
    </View>
  );
}
