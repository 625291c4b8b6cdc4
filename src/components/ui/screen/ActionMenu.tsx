import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';

import { HeaderAction } from './HeaderAction';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import { useSheet } from './useSheet';
import { CardList } from '../cards/CardList';
import { LinkRow, type ListRowProps } from '../cards/ListRow';

export interface MenuAction extends ListRowProps {
  /** Runs after the menu has left the screen, so it can open a sheet or navigate. */
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
}

interface ActionSheetProps extends ActionMenuProps, SheetVisibilityProps {
  closeSheet: (afterDismiss: () => void) => void;
}

export function ActionSheet({ actions, closeSheet, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <CardList>
        {actions.map((action) => (
          <LinkRow key={action.label} {...action} onPress={() => closeSheet(action.onPress)} />
        ))}
      </CardList>
    </Sheet>
  );
}

/** A header button that opens a sheet of actions. */
export function ActionMenu({ title, actions }: ActionMenuProps): ReactNode {
  const { translate } = useLocalization();
  const { sheetProps, openSheet, closeSheet } = useSheet();

  return (
    <>
      <HeaderAction
        glyph={Ellipsis}
        accessibilityLabel={translate('common.moreActions')}
        onPress={openSheet}
      />
      <ActionSheet title={title} actions={actions} closeSheet={closeSheet} {...sheetProps} />
    </>
  );
}
