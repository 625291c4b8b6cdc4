import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { MAX_NOTE_LENGTH, type Swing } from '@/logic/models/swing';

import { useNoteDraft } from './useNoteDraft';
import { ParagraphField } from '../ui/inputs/ParagraphField';

interface NoteFieldProps {
  swing: Swing;
  onFocusChange: (isFocused: boolean) => void;
}

export function NoteField({ swing, onFocusChange }: NoteFieldProps): ReactNode {
  const { translate } = useLocalization();
  const { text, changeText, saveDraft } = useNoteDraft(swing);

  function handleBlur(): void {
    saveDraft();
    onFocusChange(false);
  }

  return (
    <ParagraphField
      label={translate('swing.note')}
      placeholder={translate('swing.notePlaceholder')}
      value={text}
      maxLength={MAX_NOTE_LENGTH}
      onChangeText={changeText}
      onFocus={() => onFocusChange(true)}
      onBlur={handleBlur}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  // The maximum keeps the whole field above the keyboard of a small phone.
  field: { minHeight: 88, maxHeight: 150 },
});
