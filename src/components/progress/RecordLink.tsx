import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { openSwing } from '../shell/navigation';
import { Touchable } from '../ui/Touchable';

interface RecordLinkProps {
  swingId: string | undefined;
  accessibilityLabel: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the record swing. Without a `swingId` it is a plain group. */
export function RecordLink({ swingId, ...viewProps }: RecordLinkProps): ReactNode {
  if (swingId === undefined) return <View accessible role="group" {...viewProps} />;
  return <Touchable onPress={() => openSwing(swingId)} {...viewProps} />;
}
