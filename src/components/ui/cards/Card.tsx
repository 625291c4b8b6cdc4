import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Row';
import { useSurfaceStyles } from './useSurfaceStyles';

interface CardHeadingProps {
  title: string;
  /** Shown opposite `title`. A string is set as a caption. */
  accessory?: ReactNode;
}

export function CardHeading({ title, accessory }: CardHeadingProps): ReactNode {
  return (
    <Row isJustified>
      <AppText variant="label" color="textSecondary">
        {title}
      </AppText>
      {typeof accessory === 'string' ? (
        <AppText variant="caption" color="textSecondary">
          {accessory}
        </AppText>
      ) : (
        accessory
      )}
    </Row>
  );
}

type CardProps = ViewProps & Partial<CardHeadingProps>;

export function Card({ title, accessory, style, children, ...viewProps }: CardProps): ReactNode {
  const styles = useSurfaceStyles();

  return (
    <View style={[styles.surface, styles.padded, style]} {...viewProps}>
      {title !== undefined && <CardHeading title={title} accessory={accessory} />}
      {children}
    </View>
  );
}
