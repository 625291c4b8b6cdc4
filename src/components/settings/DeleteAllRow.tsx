import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useDataStore } from '@/hooks/useStores';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Banner } from '../ui/cards/Banner';
import { LinkRow } from '../ui/cards/ListRow';
import { TextField } from '../ui/inputs/TextField';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

/** The row that deletes all data, with its confirmation sheet. */
export function DeleteAllRow(): ReactNode {
  const { translate } = useLocalization();
  const deleteAllData = useDataStore((state) => state.deleteAllData);
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const title = translate('settings.deleteAll.title');
  const prompt = translate('settings.deleteAll.prompt', { word: CONFIRMATION_WORD });
  // NFKC maps the full-width letters of East Asian keyboards to ASCII.
  const isConfirmed = typedText.normalize('NFKC').trim().toUpperCase() === CONFIRMATION_WORD;

  function requestConfirmation(): void {
    if (status === 'deleting') return;
    setTypedText('');
    setStatus('idle');
    openSheet();
  }

  // Runs after the sheet's dismissal, because success replaces this screen with onboarding.
  async function deleteData(): Promise<void> {
    setStatus('deleting');
    if (await deleteAllData()) return;
    setStatus('failed');
    openSheet();
  }

  return (
    <>
      <LinkRow
        glyph={Trash2}
        label={title}
        value={status === 'deleting' ? translate('data.working') : undefined}
        isDestructive
        onPress={requestConfirmation}
      />
      <Sheet title={title} {...sheetProps}>
        <AppText color="textSecondary">{translate('settings.deleteAll.body')}</AppText>
        <AppText variant="captionStrong">{prompt}</AppText>
        <TextField
          accessibilityLabel={prompt}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        {status === 'failed' && (
          <Banner isAnnounced tone="error" message={translate('settings.deleteAll.failed')} />
        )}
        <Button
          variant="danger"
          label={translate('settings.deleteAll.action')}
          isDisabled={!isConfirmed}
          onPress={() => closeSheet(deleteData)}
        />
      </Sheet>
    </>
  );
}
