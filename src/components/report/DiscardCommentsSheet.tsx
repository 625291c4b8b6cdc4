import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/screen/Sheet';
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
    <Sheet title={translate('report.discardTitle')} {...sheetProps}>
      <AppText color="textSecondary">
        {translate('report.discardBody', { count: commentCount })}
      </AppText>
      <Button
        variant="danger"
        label={translate('report.discard')}
        onPress={() => closeSheet(resumeNavigationRef.current)}
      />
      <Button variant="secondary" label={translate('common.cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
