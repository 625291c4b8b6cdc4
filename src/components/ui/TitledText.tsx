import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { UserText } from './UserText';

interface TitledTextProps {
  title: string;
  text: string;
  /** Shown under `text`. */
  children?: ReactNode;
}

/** A title above a secondary text. It takes the free width of a row. */
export function TitledText({ title, text, children }: TitledTextProps): ReactNode {
  return (
    <View style={layoutStyles.fill}>
      <UserText variant="bodyStrong">{title}</UserText>
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
      {children}
    </View>
  );
}
