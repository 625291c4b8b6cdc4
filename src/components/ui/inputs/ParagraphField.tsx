import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';

import { LabelledField } from './LabelledField';
import { TextField } from './TextField';

interface ParagraphFieldProps extends TextInputProps {
  label: string;
  value: string;
  maxLength: number;
}

/** A labelled field for one wrapping paragraph, with a count of its characters. */
export function ParagraphField({ label, ...inputProps }: ParagraphFieldProps): ReactNode {
  const { formatNumber } = useLocalization();
  const counter = `${formatNumber(inputProps.value.length)} / ${formatNumber(inputProps.maxLength)}`;

  return (
    <LabelledField label={label} caption={counter}>
      <TextField
        accessibilityLabel={label}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        textAlignVertical="top"
        {...inputProps}
      />
    </LabelledField>
  );
}
