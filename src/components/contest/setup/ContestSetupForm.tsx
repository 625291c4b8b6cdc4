import Podium from 'lucide-react-native/icons/podium';
import { useRef, useState, type ReactNode } from 'react';

import { useHasSensors } from '@/hooks/useHasSensors';
import { useLocalization } from '@/hooks/useLocalization';
import { useSportOptions } from '@/hooks/useSportOptions';
import { useContestStore } from '@/hooks/useStores';
import { ROUND_COUNT_RANGE, TURN_SWING_COUNT_RANGE } from '@/logic/contests/contestSetup';
import { MIN_CONTESTANT_COUNT, SCORING_METHODS, type ContestSetup } from '@/logic/models/contest';

import { ContestantPicker } from './ContestantPicker';
import { SensorNotice } from '../../measure/SensorNotice';
import { returnToMeasure } from '../../shell/navigation';
import { StorageNotice } from '../../storage/StorageNotice';
import { ToastSpacer } from '../../toasts/ToastSpacer';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/cards/CardList';
import { NumberStepper } from '../../ui/inputs/NumberStepper';
import { SegmentedControl } from '../../ui/inputs/SegmentedControl';
import { SportFilter } from '../../ui/inputs/SportFilter';
import { AndroidKeyboardInset, ScreenFooter, ScreenScrollView } from '../../ui/screen/Screen';

export function ContestSetupForm({ initialSetup }: { initialSetup: ContestSetup }): ReactNode {
  const { translate } = useLocalization();
  const sportOptions = useSportOptions();
  const hasSensors = useHasSensors();
  const startContest = useContestStore((state) => state.startContest);
  const [setup, setSetup] = useState(initialSetup);
  // The button keeps its label while the screen closes, so it accepts both halves of a double tap.
  const hasStartedRef = useRef(false);

  function updateSetup(patch: Partial<ContestSetup>): void {
    setSetup({ ...setup, ...patch });
  }

  function handleStart(): void {
    if (hasStartedRef.current) return;
    startContest(setup, () => {
      hasStartedRef.current = true;
      returnToMeasure();
    });
  }

  return (
    <>
      <AndroidKeyboardInset>
        <ScreenScrollView automaticallyAdjustKeyboardInsets keyboardDismissMode="on-drag">
          <StorageNotice />
          <SensorNotice />
          <SportFilter
            options={sportOptions}
            selectedValue={setup.sportId}
            onSelect={(sportId) => updateSetup({ sportId })}
          />
          <CardList>
            <NumberStepper
              label={translate('contest.setup.rounds')}
              value={setup.roundCount}
              range={ROUND_COUNT_RANGE}
              onChange={(roundCount) => updateSetup({ roundCount })}
            />
            <NumberStepper
              label={translate('contest.setup.turnSwings')}
              value={setup.turnSwingCount}
              range={TURN_SWING_COUNT_RANGE}
              onChange={(turnSwingCount) => updateSetup({ turnSwingCount })}
            />
          </CardList>
          <SegmentedControl
            accessibilityLabel={translate('contest.setup.scoring')}
            options={SCORING_METHODS.map((value) => ({
              value,
              label: translate(`contest.scoring.${value}`),
            }))}
            selectedValue={setup.scoring}
            onSelect={(scoring) => updateSetup({ scoring })}
          />
          <ContestantPicker
            playerIds={setup.playerIds}
            onChange={(playerIds) => updateSetup({ playerIds })}
          />
          <ToastSpacer />
        </ScreenScrollView>
      </AndroidKeyboardInset>
      <ScreenFooter>
        <Button
          glyph={Podium}
          label={translate('contest.setup.start')}
          isDisabled={!hasSensors || setup.playerIds.length < MIN_CONTESTANT_COUNT}
          onPress={handleStart}
        />
      </ScreenFooter>
    </>
  );
}
