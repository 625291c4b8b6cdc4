import { useEffect, useEffectEvent, useState } from 'react';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useServices } from '@/hooks/useServices';
import { usePlayerStore } from '@/hooks/useStores';
import type { Player } from '@/logic/models/player';
import { isUnnamedFirstPlayer, validateName, type NameError } from '@/logic/players/playerNames';
import { normalizeLine } from '@/logic/userText';

interface NameDraft {
  text: string;
  /** The normalized `text`, or null if it is empty. */
  name: string | null;
  error: NameError | null;
  changeText: (text: string) => void;
  saveDraft: () => void;
}

/** Holds the name being typed. Saves a valid one on unmount and when the app is backgrounded. */
export function useNameDraft(player: Player): NameDraft {
  const { appLifecycle } = useServices();
  const getDisplayName = useDisplayName();
  const players = usePlayerStore((state) => state.players);
  const updatePlayer = usePlayerStore((state) => state.updatePlayer);
  const [text, changeText] = useState(player.name ?? '');

  const name = normalizeLine(text) || null;
  const isChanged = name !== player.name;
  const isDefaultName = isUnnamedFirstPlayer({ id: player.id, name });
  const otherNames = players.filter(({ id }) => id !== player.id).map(getDisplayName);
  const error = isChanged && !isDefaultName ? validateName(name ?? '', otherNames) : null;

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
