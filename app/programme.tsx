import type { ReactNode } from 'react';

import { ProgrammeActions } from '@/components/programme/ProgrammeActions';
import { ProgrammeIntro } from '@/components/programme/ProgrammeIntro';
import { ProgrammeOverview } from '@/components/programme/ProgrammeOverview';
import { useProgrammeProgress } from '@/components/programme/useProgramme';
import { HistoryLoadGate } from '@/components/storage/HistoryLoadGate';
import { Screen } from '@/components/ui/screen/Screen';
import { BackHeader } from '@/components/ui/screen/ScreenHeader';
import { useOwnerName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { joinDetails } from '@/i18n/joinDetails';

export default function ProgrammeScreen(): ReactNode {
  const { translate } = useLocalization();
  const ownerName = useOwnerName(useSelectedPlayer().id);
  const sportId = useSelectedSport();
  const progress = useProgrammeProgress();

  return (
    <Screen>
      <BackHeader
        title={translate('programme.title')}
        subtitle={joinDetails(ownerName, translate(`sports.${sportId}`))}
        accessory={progress && <ProgrammeActions />}
      />
      {progress ? (
        <HistoryLoadGate>
          <ProgrammeOverview progress={progress} />
        </HistoryLoadGate>
      ) : (
        <ProgrammeIntro />
      )}
    </Screen>
  );
}
