import { useEffect, useEffectEvent, useState } from 'react';

import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';
import { validateName, type NameError } from '@/logic/players/playerNames';
import { normalizeLine } from '@/logic/userText';

import { useDisplayName } from '../../hooks/useDisplayName';
import { useServices } from '../../hooks/useServices';
import { usePlayerStore } from '../../hooks/useStores';

export interface NameDraft {
  text: string;
  /** The normalized `text`, or null if it is empty. */
  name: string | null;
  error: NameError | null;
  changeText: (text: string) => void;
  saveDraft: () => void;
}

/** Holds the name being typed. A valid one is also saved in the background and on unmount. */
export function useNameDraft(player: Player): NameDraft {
  const { appLifecycle } = useServices();
  const getDisplayName = useDisplayName();
  const players = usePlayerStore((state) => state.players);
  const updatePlayer = usePlayerStore((state) => state.updatePlayer);
  const [text, changeText] = useState(player.name ?? '');

  const name = normalizeLine(text) || null;
  const isChanged = name !== player.name;
  const isFirstPlayerUnnamed = name === null && player.id === FIRST_PLAYER_ID;
  const otherNames = players.filter(({ id }) => id !== player.id).map(getDisplayName);
  const error = isChanged && !isFirstPlayerUnnamed ? validateName(name ?? '', otherNames) : null;

  function saveDraft(): void {
    if (isChanged && error === null) void updatePlayer(player.id, () => ({ name }));
  }

  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(() => {
    const unsubscribe = appLifecycle.onBackground(() => saveLatestDraft());
    return () => {
      unsubscribe();
      saveLatestDraft();
    };
  }, [appLifecycle]);

  return { text, name, error, changeText, saveDraft };
}
