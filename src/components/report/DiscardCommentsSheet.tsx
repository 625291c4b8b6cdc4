import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { ConfirmationSheet } from '../ui/screen/ConfirmationSheet';
import { useSheet } from '../ui/screen/useSheet';

/** Asks before the screen closes, if `commentCount` is above 0. */
export function DiscardCommentsSheet({ commentCount }: { commentCount: number }): ReactNode {
  const { translate } = useLocalization();
  const navigation = useNavigation();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const resumeNavigationRef = useRef<() => void>(undefined);

  usePreventRemove(commentCount > 0, ({ data }) => {
    resumeNavigationRef.current = () => navigation.dispatch(data.action);
    openSheet();
  });

  return (
    <ConfirmationSheet
      title={translate('report.discardTitle')}
      message={translate('report.discardBody', { count: commentCount })}
      confirmLabel={translate('report.discard')}
      onConfirm={() => closeSheet(resumeNavigationRef.current)}
      {...sheetProps}
    />
  );
}
