import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsCompactScreen } from '@/hooks/useIsCompactScreen';
import { useLocalization } from '@/hooks/useLocalization';
import { useToastStore } from '@/hooks/useStores';
import type { MessageToast } from '@/store/toasts/toastStore';
import { SPACING } from '@/theme/metrics';

import { ToastSurface } from './ToastSurface';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';

export function MessageToastCard({ toast }: { toast: MessageToast }): ReactNode {
  const { translate } = useLocalization();
  const isCompact = useIsCompactScreen();
  const dismissToast = useToastStore((state) => state.dismissToast);
  const message = translate(toast.messageKey, { count: toast.count });
  const isError = toast.tone === 'error';

  function runAction(): void {
    dismissToast(toast.key);
    toast.action?.onPress();
  }

  return (
    <ToastSurface announcement={message} borderColor={isError ? 'danger' : 'border'}>
      {isError && <Icon glyph={CircleAlert} size="md" color="danger" />}
      <AppText variant={isCompact ? 'caption' : 'body'} style={styles.message}>
        {message}
      </AppText>
      {toast.action && <TextButton label={translate(toast.action.labelKey)} onPress={runAction} />}
    </ToastSurface>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, paddingVertical: SPACING.xs },
});
