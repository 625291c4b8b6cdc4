import { useState, type ReactNode } from 'react';

import { useGoalKmh } from '@/hooks/useGoalKmh';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecord } from '@/hooks/useRecord';
import { joinDetails } from '@/i18n/joinDetails';
import type { SportId } from '@/logic/models/sport';

import { GoalEditor } from './GoalEditor';
import { GoalProgress } from './GoalProgress';
import { StorageNotice } from '../storage/StorageNotice';
import { Sheet } from '../ui/screen/Sheet';

/** The sport's goal, or the offer to set one, with the sheet that edits it. */
export function GoalSection({ sportId }: { sportId: SportId }): ReactNode {
  const { translate } = useLocalization();
  const goalKmh = useGoalKmh(sportId);
  const recordKmh = useRecord(sportId)?.maxSpeedKmh;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <GoalProgress goalKmh={goalKmh} bestKmh={recordKmh ?? 0} onEdit={() => setIsEditing(true)} />
      <Sheet
        title={joinDetails(translate('goal.title'), translate(`sports.${sportId}`))}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      >
        <StorageNotice />
        <GoalEditor sportId={sportId} recordKmh={recordKmh} onDone={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
