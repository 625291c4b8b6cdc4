import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useDataStore } from '@/hooks/useStores';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Banner } from '../ui/cards/Banner';
import { TextField } from '../ui/inputs/TextField';
import { Sheet, type SheetVisibilityProps } from '../ui/screen/Sheet';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllSheet(sheetProps: SheetVisibilityProps): ReactNode {
  const { translate } = useLocalization();

  return (
    <Sheet title={translate('settings.deleteAll.title')} {...sheetProps}>
      <DeleteAllForm />
    </Sheet>
  );
}

/** A successful deletion returns the app to onboarding, which unmounts this form. */
function DeleteAllForm(): ReactNode {
  const { translate } = useLocalization();
  const deleteAllData = useDataStore((state) => state.deleteAllData);
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');
  const prompt = translate('settings.deleteAll.prompt', { word: CONFIRMATION_WORD });
  // NFKC maps the full-width letters of East Asian keyboards to ASCII.
  const isConfirmed = typedText.normalize('NFKC').trim().toUpperCase() === CONFIRMATION_WORD;

  async function deleteData(): Promise<void> {
    setStatus('deleting');
    if (!(await deleteAllData())) setStatus('failed');
  }

  return (
    <>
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
        <Banner tone="error" message={translate('settings.deleteAll.failed')} />
      )}
      <Button
        variant="danger"
        label={translate(status === 'deleting' ? 'data.working' : 'settings.deleteAll.action')}
        isDisabled={!isConfirmed || status === 'deleting'}
        onPress={deleteData}
      />
    </>
  );
}
