import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useNoteDraft } from '@/hooks/useNoteDraft';
import { MAX_NOTE_LENGTH, type Swing } from '@/logic/models/swing';

import { Card } from '../ui/cards/Card';
import { TextField } from '../ui/inputs/TextField';

interface NoteCardProps {
  swing: Swing;
  onFocusChange: (isFocused: boolean) => void;
}

export function NoteCard({ swing, onFocusChange }: NoteCardProps): ReactNode {
  const { translate, formatNumber } = useLocalization();
  const { text, changeText, saveDraft } = useNoteDraft(swing);
  const counter = `${formatNumber(text.length)} / ${formatNumber(MAX_NOTE_LENGTH)}`;

  function handleBlur(): void {
    saveDraft();
    onFocusChange(false);
  }

  return (
    <Card title={translate('swing.note')} accessory={counter}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  // The maximum keeps the whole card above the keyboard of a small phone.
  field: { minHeight: 88, maxHeight: 150, textAlignVertical: 'top' },
});
