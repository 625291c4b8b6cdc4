import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { createStylesHook } from '@/hooks/useTheme';
import { BORDER_WIDTH, RADIUS, SPACING, TAB_BAR_HEIGHT, TIGHT_SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { Icon, type Glyph } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.measure', glyph: Gauge },
  { routeName: 'history', labelKey: 'tabs.history', glyph: History },
  { routeName: 'progress', labelKey: 'tabs.progress', glyph: ChartLine },
  { routeName: 'settings', labelKey: 'tabs.settings', glyph: Settings },
] as const;

// React Native maps neither `tablist` nor `tab` to an iOS accessibility trait.
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { translate } = useLocalization();

  return (
    <View
      accessibilityRole={TAB_BAR_ROLE}
      // View flattening would move the tabs out of the view that has the role.
      collapsable={false}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, labelKey, glyph }) => (
        <Tab
          key={routeName}
          label={translate(labelKey)}
          glyph={glyph}
          isSelected={routeName === state.routes[state.index].name}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  label: string;
  glyph: Glyph;
  isSelected: boolean;
  onPress: () => void;
}

/** As in the system tab bar, the label keeps its size, and iOS enlarges it on a long press. */
function Tab({ label, glyph, isSelected, onPress }: TabProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'accentText' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && <View style={styles.indicator} />}
      <Icon glyph={glyph} color={color} />
      <AppText variant="iconLabel" color={color} align="center" allowFontScaling={false}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: BORDER_WIDTH,
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: TIGHT_SPACING.xs,
    paddingTop: SPACING.xs,
  },
  indicator: {
    position: 'absolute',
    top: -BORDER_WIDTH,
    width: 44,
    height: 3,
    backgroundColor: colors.accent,
    borderBottomLeftRadius: RADIUS.sm,
    borderBottomRightRadius: RADIUS.sm,
  },
}));
