import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useContestStore } from '@/hooks/useStores';

import type { ActiveContestProps } from './activeContestProps';
import { useSheet } from '../../ui/screen/useSheet';
import { TextButton } from '../../ui/TextButton';
import { RedoSheet } from '../RedoSheet';

export function RedoButton({ swings }: Pick<ActiveContestProps, 'swings'>): ReactNode {
  const { translate } = useLocalization();
  const redoTurn = useContestStore((state) => state.redoTurn);
  const { sheetProps, openSheet, closeSheet } = useSheet();

  return (
    <>
      <TextButton
        color="textSecondary"
        label={translate('contest.redo.open')}
        onPress={openSheet}
      />
      <RedoSheet swings={swings} onConfirm={() => closeSheet(redoTurn)} {...sheetProps} />
    </>
  );
}
