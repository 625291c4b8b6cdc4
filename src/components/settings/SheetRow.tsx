import { useState, type ComponentType, type ReactNode } from 'react';

import { LinkRow, type ListRowProps } from '../ui/cards/ListRow';
import type { SheetVisibilityProps } from '../ui/screen/Sheet';

interface SheetRowProps extends ListRowProps {
  value?: string;
  sheet: ComponentType<SheetVisibilityProps>;
}

/** A row that opens `sheet`. */
export function SheetRow({ sheet: SheetComponent, ...rowProps }: SheetRowProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <LinkRow {...rowProps} onPress={() => setIsSheetVisible(true)} />
      <SheetComponent isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
