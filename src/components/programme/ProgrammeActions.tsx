import LogOut from 'lucide-react-native/icons/log-out';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useSelectedPlayer } from '@/hooks/useSelectedPlayer';
import { useSelectedSport } from '@/hooks/useSelectedSport';
import { useStores } from '@/hooks/useStores';

import type { Glyph } from '../ui/Icon';
import { ActionMenu, type MenuAction } from '../ui/screen/ActionMenu';
import { ConfirmationSheet } from '../ui/screen/ConfirmationSheet';
import { useSheet } from '../ui/screen/useSheet';

type Command = 'restart' | 'leave';

/** The menu that restarts or leaves the programme, each after a confirmation. */
export function ProgrammeActions(): ReactNode {
  const { translate } = useLocalization();
  const playerId = useSelectedPlayer().id;
  const sportId = useSelectedSport();
  const { startProgramme, leaveProgramme } = useStores().playerStore.getState();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [command, setCommand] = useState<Command>('restart');
  const runCommand = command === 'restart' ? startProgramme : leaveProgramme;

  function createAction(actionCommand: Command, glyph: Glyph): MenuAction {
    return {
      glyph,
      label: translate(`programme.${actionCommand}.action`),
      isDestructive: actionCommand === 'leave',
      onPress() {
        setCommand(actionCommand);
        openSheet();
      },
    };
  }

  return (
    <>
      <ActionMenu
        title={translate('programme.title')}
        actions={[createAction('restart', RotateCcw), createAction('leave', LogOut)]}
      />
      <ConfirmationSheet
        title={translate(`programme.${command}.title`)}
        message={translate(`programme.${command}.message`)}
        confirmLabel={translate(`programme.${command}.action`)}
        onConfirm={() => closeSheet(() => void runCommand(playerId, sportId))}
        {...sheetProps}
      />
    </>
  );
}
