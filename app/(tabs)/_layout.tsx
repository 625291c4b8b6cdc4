import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TabBar } from '@/components/shell/TabBar';
import { useContestStore } from '@/hooks/useStores';

export default function TabsLayout(): ReactNode {
  const hasActiveContest = useContestStore((state) => state.activeContest !== null);

  return (
    <Tabs
      tabBar={(tabBarProps) => {
        const { routes, index } = tabBarProps.state;
        // A contest fills the screen, so that passing the phone cannot change the tab.
        const isContestShown = hasActiveContest && routes[index].name === 'index';
        return !isContestShown && <TabBar {...tabBarProps} />;
      }}
      screenOptions={{ headerShown: false }}
    />
  );
}
