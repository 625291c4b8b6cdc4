import type { ReactNode } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { useLocalization } from '@/hooks/useLocalization';
import { MAX_TITLE_LENGTH } from '@/logic/models/session';
import { normalizeLine } from '@/logic/userText';

import { Button } from '../ui/Button';
import { CountedTextField } from '../ui/inputs/CountedTextField';

interface SessionTitleFormProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Receives the normalized text, which can be empty. */
  onSubmit: (title: string) => void;
}

export function SessionTitleForm({
  text,
  onChangeText,
  onSubmit,
}: SessionTitleFormProps): ReactNode {
  const { translate } = useLocalization();
  const title = normalizeLine(text);
  const isTooLong = countGraphemes(title) > MAX_TITLE_LENGTH;

  function submitTitle(): void {
    if (!isTooLong) onSubmit(title);
  }

  return (
    <>
      <CountedTextField
        label={translate('session.titleField')}
        placeholder={translate('session.titlePlaceholder')}
        value={text}
        maxGraphemeCount={MAX_TITLE_LENGTH}
        errorMessage={
          isTooLong ? translate('player.edit.errors.tooLong', { count: MAX_TITLE_LENGTH }) : null
        }
        onChangeText={onChangeText}
        onSubmitEditing={submitTitle}
        autoFocus
      />
      <Button label={translate('common.save')} isDisabled={isTooLong} onPress={submitTitle} />
    </>
  );
}
