import './phoneFrame.css';
import './textLayout.css';
import './touchScrolling.css';

import { use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { DevApp } from '@dev/DevApp';
import type { DevEnvironment, DevEnvironmentProps } from '@dev/environment/devEnvironment';
import { DevPanelCard } from '@dev/panel/DevPanelCard';
import { DevPanelTab } from '@dev/panel/DevPanelTab';
import { WatchPreview } from '@dev/watch/WatchPreview';

import { BrowserLocale, useBrowserLocale } from './BrowserLocale';
import { FrameSidebar, MIN_SIDEBAR_WINDOW_WIDTH } from './FrameSidebar';
import { useFrameColors } from './useFrameColors';
import { useTestBridge } from './useTestBridge';

function BrowserDevTools({ environment }: DevEnvironmentProps): ReactNode {
  const { width } = useWindowDimensions();
  const isPanelVisible = useStore(environment.optionsStore, (options) => options.isPanelVisible);
  useBrowserLocale();
  useFrameColors();
  useTestBridge(environment);

  if (!isPanelVisible) return null;
  if (width < MIN_SIDEBAR_WINDOW_WIDTH) return <DevPanelTab environment={environment} />;
  return (
    <>
      <FrameSidebar side="left">
        <DevPanelCard environment={environment} />
      </FrameSidebar>
      <FrameSidebar side="right">
        <WatchPreview fakeWatch={environment.fakeWatch} />
      </FrameSidebar>
    </>
  );
}

interface BrowserAppProps {
  environmentPromise: Promise<DevEnvironment>;
}

export function BrowserApp({ environmentPromise }: BrowserAppProps): ReactNode {
  const environment = use(environmentPromise);

  return (
    <BrowserLocale>
      <DevApp environment={environment}>
        <BrowserDevTools environment={environment} />
      </DevApp>
    </BrowserLocale>
  );
}
