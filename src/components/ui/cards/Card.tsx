import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Row';
import { useSurfaceStyles } from './useSurfaceStyles';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite `title`. A string is set as a caption. */
  accessory?: ReactNode;
}

export function Card({ title, accessory, style, children, ...viewProps }: CardProps): ReactNode {
  const styles = useSurfaceStyles();

  return (
    <View style={[styles.surface, styles.padded, style]} {...viewProps}>
      {title !== undefined && (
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
      )}
      {children}
    </View>
  );
}
