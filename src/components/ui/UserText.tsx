import type { ComponentProps, ReactNode } from 'react';

import { LocalizationContext, useLocalization } from '@/hooks/useLocalization';
import { detectWritingSystem } from '@/i18n/userTextScript';

import { AppText } from './AppText';

export interface UserTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** Sets text that contains a name or a title in a font that has its script. */
export function UserText(textProps: UserTextProps): ReactNode {
  const localization = useLocalization();
  const writingSystem = detectWritingSystem(textProps.children) ?? localization.writingSystem;

  return (
    <LocalizationContext value={{ ...localization, writingSystem }}>
      <AppText {...textProps} />
    </LocalizationContext>
  );
}
