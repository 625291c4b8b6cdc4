import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Sheet } from '@/components/ui/screen/Sheet';

interface DevSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that is open while mounted. Dev tools are outside the navigator's `SafeAreaProvider`. */
export function DevSheet(sheetProps: DevSheetProps): ReactNode {
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet isVisible {...sheetProps} />
    </SafeAreaProvider>
  );
}
