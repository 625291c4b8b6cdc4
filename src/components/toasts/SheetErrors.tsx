import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToastStore } from '@/hooks/useStores';
import { isErrorToast } from '@/store/toasts/toastStore';
import { SPACING } from '@/theme/metrics';

import { MessageToastCard } from './MessageToastCard';

/** Shows the error toasts inside a sheet, whose native modal covers `ToastHost`. */
export function SheetErrors(): ReactNode {
  const errorToasts = useToastStore((state) => state.toasts).filter(isErrorToast);
  const registerSheet = useToastStore((state) => state.registerSheet);

  useEffect(() => registerSheet(), [registerSheet]);

  return errorToasts.map((toast) => (
    <View key={toast.key} style={styles.error}>
      <MessageToastCard toast={toast} />
    </View>
  ));
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});
