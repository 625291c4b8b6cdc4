import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDisplayName } from '@/hooks/useDisplayName';
import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore } from '@/hooks/useStores';
import type { Player } from '@/logic/models/player';
import type { Handedness } from '@/logic/models/settings';
import { createNameEntries, parseNameList } from '@/logic/players/nameList';
import { getNextColors, MAX_PLAYER_COUNT, type NewPlayer } from '@/logic/players/roster';

import { NamePreviewRow } from './NamePreviewRow';
import { StorageNotice } from '../storage/StorageNotice';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Banner } from '../ui/cards/Banner';
import { ScrollingCardList } from '../ui/cards/ScrollingCardList';
import { TextField } from '../ui/inputs/TextField';
import { LiveText } from '../ui/LiveText';
import { Row } from '../ui/Row';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';

interface Draft {
  text: string;
  handednessByName: ReadonlyMap<string, Handedness>;
}

const EMPTY_DRAFT: Draft = { text: '', handednessByName: new Map() };

interface AddPlayersFormProps {
  draft: Draft;
  onChange: (draft: Draft) => void;
  onSubmit: (newPlayers: NewPlayer[]) => void;
}

function AddPlayersForm({ draft, onChange, onSubmit }: AddPlayersFormProps): ReactNode {
  const { translate } = useLocalization();
  const getDisplayName = useDisplayName();
  const players = usePlayerStore((state) => state.players);
  const remainingCapacity = MAX_PLAYER_COUNT - players.length;
  if (remainingCapacity <= 0) {
    return <Banner message={translate('player.add.full', { limit: MAX_PLAYER_COUNT })} />;
  }

  const headers = parseNameList(translate('player.add.columnHeaders'));
  const entries = createNameEntries(
    parseNameList(draft.text, headers),
    players.map(getDisplayName),
  );
  const newEntries = entries.filter((entry) => entry.duplicateSource === null);
  const duplicateCount = entries.length - newEntries.length;
  const colors = getNextColors(players, newEntries.length);
  const excessCount = newEntries.length - remainingCapacity;

  function getHandedness(name: string): Handedness {
    return draft.handednessByName.get(name) ?? 'right';
  }

  function setHandedness(name: string, handed: Handedness): void {
    onChange({ ...draft, handednessByName: new Map(draft.handednessByName).set(name, handed) });
  }

  return (
    <>
      <AppText color="textSecondary">{translate('player.add.hint')}</AppText>
      <TextField
        accessibilityLabel={translate('player.add.names')}
        placeholder={translate('player.add.names')}
        value={draft.text}
        onChangeText={(text) => onChange({ ...draft, text })}
        multiline
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        style={styles.field}
      />
      {excessCount > 0 && (
        <Banner
          tone="error"
          message={translate('player.add.tooMany', { count: excessCount, limit: MAX_PLAYER_COUNT })}
        />
      )}
      {entries.length > 0 && excessCount <= 0 && (
        <>
          <Row isJustified>
            <AppText variant="label" color="textSecondary">
              {translate('player.name')}
            </AppText>
            <AppText variant="label" color="textSecondary">
              {translate('settings.handedness')}
            </AppText>
          </Row>
          <ScrollingCardList maxHeightRatio={0.37}>
            {entries.map((entry, entryIndex) => (
              <NamePreviewRow
                key={entryIndex}
                entry={entry}
                color={colors[newEntries.indexOf(entry)]}
                handed={getHandedness(entry.name)}
                onSelectHandedness={(handed) => setHandedness(entry.name, handed)}
              />
            ))}
          </ScrollingCardList>
        </>
      )}
      {duplicateCount > 0 && (
        <LiveText isAlert variant="caption" color="accentText">
          {translate('player.add.duplicates', { count: duplicateCount })}
        </LiveText>
      )}
      <Button
        label={
          newEntries.length > 1
            ? translate('player.add.submitMany', { count: newEntries.length })
            : translate('player.add.submit')
        }
        isDisabled={newEntries.length === 0 || excessCount > 0}
        onPress={() =>
          onSubmit(newEntries.map(({ name }) => ({ name, handed: getHandedness(name) })))
        }
      />
    </>
  );
}

interface AddPlayersSheetProps extends SheetVisibilityProps {
  /** Called before the sheet closes itself. */
  onAdded?: (players: Player[]) => void;
}

/** Adds one typed name or a pasted list. The draft survives closing the sheet. */
export function AddPlayersSheet({ onAdded, ...sheetProps }: AddPlayersSheetProps): ReactNode {
  const { translate } = useLocalization();
  const addPlayers = usePlayerStore((state) => state.addPlayers);
  const [draft, setDraft] = useState(EMPTY_DRAFT);

  function handleSubmit(newPlayers: NewPlayer[]): void {
    const addedPlayers = addPlayers(newPlayers);
    setDraft(EMPTY_DRAFT);
    onAdded?.(addedPlayers);
    sheetProps.onClose();
  }

  return (
    <Sheet title={translate('player.add.title')} {...sheetProps}>
      <StorageNotice />
      <AddPlayersForm draft={draft} onChange={setDraft} onSubmit={handleSubmit} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 88, maxHeight: 112, textAlignVertical: 'top' },
});
