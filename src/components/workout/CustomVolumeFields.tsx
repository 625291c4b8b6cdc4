import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { usePlayerStore } from '@/hooks/useStores';
import type { WorkoutVolume } from '@/logic/models/workout';
import { CUSTOM_VOLUME_RANGES, DEFAULT_CUSTOM_VOLUME } from '@/logic/workouts/workoutPlans';

import { formatRestTime } from './workoutTexts';
import { StorageNotice } from '../storage/StorageNotice';
import { CardList } from '../ui/cards/CardList';
import { NumberStepper } from '../ui/inputs/NumberStepper';

/** Edits the selected player's own workout. Each change is stored at once. */
export function CustomVolumeFields(): ReactNode {
  const { translate, formatNumber } = useLocalization();
  const { id: playerId, customWorkout: volume = DEFAULT_CUSTOM_VOLUME } = useSelectedPlayer();
  const updatePlayer = usePlayerStore((state) => state.updatePlayer);

  function updateVolume(patch: Partial<WorkoutVolume>): void {
    void updatePlayer(playerId, () => ({ customWorkout: { ...volume, ...patch } }));
  }

  return (
    <>
      <CardList>
        <NumberStepper
          label={translate('workout.sets')}
          value={volume.setCount}
          range={CUSTOM_VOLUME_RANGES.setCount}
          onChange={(setCount) => updateVolume({ setCount })}
        />
        <NumberStepper
          label={translate('workout.swingsPerSet')}
          value={volume.swingCount}
          range={CUSTOM_VOLUME_RANGES.swingCount}
          onChange={(swingCount) => updateVolume({ swingCount })}
        />
        <NumberStepper
          label={translate('workout.restBetweenSets')}
          value={volume.restMs}
          valueText={formatRestTime(volume.restMs, formatNumber)}
          range={CUSTOM_VOLUME_RANGES.restMs}
          onChange={(restMs) => updateVolume({ restMs })}
        />
      </CardList>
      <StorageNotice />
    </>
  );
}
