import type { ReactNode } from 'react';

import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecord } from '@/hooks/useRecord';
import { joinDetails } from '@/i18n/joinDetails';
import type { SportId } from '@/logic/models/sport';

import { GoalEditor } from './GoalEditor';
import { GoalProgress } from './GoalProgress';
import { StorageNotice } from '../storage/StorageNotice';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

/** The sport's goal, or the offer to set one, with the sheet that edits it. */
export function GoalSection({ sportId }: { sportId: SportId }): ReactNode {
  const { translate } = useLocalization();
  const goalKmh = useGoalKmh(sportId);
  const recordKmh = useRecord(sportId)?.maxSpeedKmh;
  const { sheetProps, openSheet, closeSheet } = useSheet();

  return (
    <>
      <GoalProgress goalKmh={goalKmh} bestKmh={recordKmh ?? 0} onEdit={openSheet} />
      <Sheet
        title={joinDetails(translate('goal.title'), translate(`sports.${sportId}`))}
        {...sheetProps}
      >
        <StorageNotice />
        <GoalEditor sportId={sportId} recordKmh={recordKmh} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
