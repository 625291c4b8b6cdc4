import type { ComponentType, ReactNode } from 'react';

import { LinkRow, type ListRowProps } from '../ui/cards/ListRow';
import type { SheetVisibilityProps } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

interface SheetRowProps extends ListRowProps {
  value: string;
  sheet: ComponentType<SheetVisibilityProps>;
}

/** A row that opens `sheet`. */
export function SheetRow({ sheet: SheetComponent, ...rowProps }: SheetRowProps): ReactNode {
  const { sheetProps, openSheet } = useSheet();

  return (
    <>
      <LinkRow {...rowProps} onPress={openSheet} />
      <SheetComponent {...sheetProps} />
    </>
  );
}
