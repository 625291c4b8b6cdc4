import type { ReactNode } from 'react';

import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

/** The title of one of the charts that share a card, with `children` opposite it. */
export function ChartHeading({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Row isJustified>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </Row>
  );
}
