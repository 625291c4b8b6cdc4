import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import type { Swing } from '@/logic/models/swing';

import { ShareButton } from './ShareButton';
import { SwingShareCard } from './SwingShareCard';
import { SegmentedControl } from '../ui/inputs/SegmentedControl';

/** Shares a swing with its path or with its speed curve. */
export function SwingShareButton({ swing }: { swing: Swing }): ReactNode {
  const { translate } = useLocalization();
  const [isPathShown, setIsPathShown] = useState(true);
  const figureControl = (
    <SegmentedControl
      accessibilityLabel={translate('share.figure')}
      options={[
        { value: true, label: translate('swing.curves.path') },
        { value: false, label: translate('share.speedCurve') },
      ]}
      selectedValue={isPathShown}
      onSelect={setIsPathShown}
    />
  );

  return (
    <ShareButton label={translate('common.share')} options={swing.path && figureControl}>
      <SwingShareCard swing={swing} path={isPathShown ? swing.path : null} />
    </ShareButton>
  );
}
