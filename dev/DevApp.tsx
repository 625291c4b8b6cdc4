import type { PropsWithChildren, ReactNode } from 'react';

import { App } from '@/App';

import type { DevEnvironmentProps } from './environment/devEnvironment';
import { useAutoplay } from './environment/useAutoplay';
import { useSensorOptions } from './environment/useSensorOptions';
import { SharePreview } from './panel/SharePreview';

function FakeDevice({ environment }: DevEnvironmentProps): ReactNode {
  useAutoplay(environment);
  useSensorOptions(environment);

  return <SharePreview environment={environment} />;
}

/** The app on the services of `environment`. `children` are the dev panel of the platform. */
export function DevApp({
  environment,
  children,
}: PropsWithChildren<DevEnvironmentProps>): ReactNode {
  return (
    <App services={environment.services}>
      {children}
      <FakeDevice environment={environment} />
    </App>
  );
}
