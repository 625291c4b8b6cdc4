import type { ReactNode } from 'react';

import { useHasSensors } from '@/hooks/useHasSensors';
import { useLocalization } from '@/hooks/useLocalization';

import { Banner, type BannerProps } from '../ui/cards/Banner';

/** Says why this phone cannot measure. Renders nothing if it can. */
export function SensorNotice({ style }: Pick<BannerProps, 'style'>): ReactNode {
  const { translate } = useLocalization();
  if (useHasSensors()) return null;

  return (
    <Banner
      tone="error"
      title={translate('measure.sensorsUnavailable')}
      message={translate('measure.sensorsUnavailableHint')}
      style={style}
    />
  );
}
