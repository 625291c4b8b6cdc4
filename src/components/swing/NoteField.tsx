import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useNoteDraft } from '@/hooks/useNoteDraft';
import { MAX_NOTE_LENGTH, type Swing } from '@/logic/models/swing';

import { LabelledField } from './LabelledField';
import { TextField } from '../ui/inputs/TextField';

interface NoteFieldProps {
  swing: Swing;
  onFocusChange: (isFocused: boolean) => void;
}

export function NoteField({ swing, onFocusChange }: NoteFieldProps): ReactNode {
  const { translate, formatNumber } = useLocalization();
  const { text, changeText, saveDraft } = useNoteDraft(swing);
  const counter = `${formatNumber(text.length)} / ${formatNumber(MAX_NOTE_LENGTH)}`;

  function handleBlur(): void {
    saveDraft();
    onFocusChange(false);
  }

  return (
    <LabelledField label={translate('swing.note')} caption={counter}>
      <TextField
        accessibilityLabel={translate('swing.note')}
        placeholder={translate('swing.notePlaceholder')}
        value={text}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={changeText}
        onFocus={() => onFocusChange(true)}
        onBlur={handleBlur}
        style={styles.field}
      />
    </LabelledField>
  );
}

const styles = StyleSheet.create({
  // The maximum keeps the whole field above the keyboard of a small phone.
  field: { minHeight: 88, maxHeight: 150, textAlignVertical: 'top' },
});
