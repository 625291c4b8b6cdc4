import { useRef, useState } from 'react';

import type { SheetVisibilityProps } from './Sheet';

interface SheetController {
  /** Spread these on the `Sheet`. */
  sheetProps: SheetVisibilityProps;
  openSheet: () => void;
  /**
   * Runs `afterDismiss` once the sheet has left the screen. Navigate or open another sheet only
   * from there, because iOS can freeze if either happens while a modal is closing.
   */
  closeSheet: (afterDismiss?: () => void) => void;
}

export function useSheet(): SheetController {
  const [isVisible, setIsVisible] = useState(false);
  const afterDismissRef = useRef<() => void>(undefined);

  function closeSheet(afterDismiss?: () => void): void {
    afterDismissRef.current ??= afterDismiss;
    setIsVisible(false);
  }

  function handleDismiss(): void {
    const afterDismiss = afterDismissRef.current;
    afterDismissRef.current = undefined;
    afterDismiss?.();
  }

  return {
    sheetProps: { isVisible, onClose: () => closeSheet(), onDismiss: handleDismiss },
    openSheet: () => setIsVisible(true),
    closeSheet,
  };
}
