import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useTheme';
import { SPACING } from '@/theme/metrics';
import type { DevEnvironmentProps } from '@dev/environment/devEnvironment';
import { WatchPreview } from '@dev/watch/WatchPreview';

import { DEV_PANEL_TITLE, DevControls } from './DevControls';
import { DevSheet } from './DevSheet';

/** The tab fits in the side margin of every screen, so it covers none of the app's controls. */
const TAB_WIDTH = SPACING.lg;
const TAB_HEIGHT = 64;

/** The dev panel of a phone-sized screen: a tab on the edge that opens a sheet. */
export function DevPanelTab({ environment }: DevEnvironmentProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  function closePanel(): void {
    setIsOpen(false);
  }

  if (isOpen) {
    return (
      <DevSheet title={DEV_PANEL_TITLE} onClose={closePanel}>
        <DevControls environment={environment} onAction={closePanel} />
        <WatchPreview fakeWatch={environment.fakeWatch} />
      </DevSheet>
    );
  }
  return (
    <Touchable
      accessibilityLabel={DEV_PANEL_TITLE}
      onPress={() => setIsOpen(true)}
      style={styles.tab}
    >
      <Icon glyph={Wrench} size="sm" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    position: 'absolute',
    top: '40%',
    end: 0,
    minWidth: TAB_WIDTH,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
    borderTopStartRadius: TAB_WIDTH / 2,
    borderBottomStartRadius: TAB_WIDTH / 2,
  },
}));
