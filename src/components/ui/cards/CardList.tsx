import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { CardSegment } from './CardSegment';

/** A card with one row for each child. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  const lastIndex = Children.count(children) - 1;

  return (
    <View>
      {Children.map(children, (child, childIndex) => (
        <CardSegment isFirst={childIndex === 0} isLast={childIndex === lastIndex}>
          {child}
        </CardSegment>
      ))}
    </View>
  );
}
