import { extent } from 'd3-array';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { usePlayerStore } from '@/hooks/useStores';
import { createProgrammePlans } from '@/logic/programme/programmePlans';
import { estimateWorkoutMinutes } from '@/logic/workouts/workoutPlans';

import { VolumeChart } from './VolumeChart';
import { StorageNotice } from '../storage/StorageNotice';
import { ToastSpacer } from '../toasts/ToastSpacer';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CardList } from '../ui/cards/CardList';
import { ListRow } from '../ui/cards/ListRow';
import { ScreenFooter, ScreenScrollView } from '../ui/screen/Screen';
import { WORKOUT_GLYPHS } from '../workout/workoutGlyphs';

/** Explains the programme, and starts it for the selected player and sport. */
export function ProgrammeIntro(): ReactNode {
  const { translate } = useLocalization();
  const playerId = useSelectedPlayer().id;
  const sportId = useSelectedSport();
  const startProgramme = usePlayerStore((state) => state.startProgramme);
  const plans = createProgrammePlans(sportId);
  const [shortest, longest] = extent(plans, (plan) => estimateWorkoutMinutes(plan, sportId));

  return (
    <>
      <ScreenScrollView>
        <StorageNotice />
        <AppText role="heading" variant="sectionTitle" color="accentText">
          {translate('programme.intro.title')}
        </AppText>
        <VolumeChart plans={plans} />
        <CardList>
          <ListRow
            glyph={WORKOUT_GLYPHS.speedSets}
            label={translate('programme.intro.workouts')}
            description={translate('programme.intro.workoutsHint', { shortest, longest })}
          />
          <ListRow
            glyph={WORKOUT_GLYPHS.speedTest}
            label={translate('programme.intro.tests')}
            description={translate('programme.intro.testsHint')}
          />
          <ListRow
            glyph={Moon}
            label={translate('programme.intro.pace')}
            description={translate('programme.intro.paceHint')}
          />
        </CardList>
        <ToastSpacer />
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={translate('programme.start')}
          onPress={() => void startProgramme(playerId, sportId)}
        />
      </ScreenFooter>
    </>
  );
}
