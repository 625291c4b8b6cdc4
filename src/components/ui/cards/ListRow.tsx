import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinSpokenDetails } from '@/i18n/joinDetails';
import { BUTTON_HEIGHT, SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Chevron } from '../Chevron';
import { Icon, type Glyph } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';
import { TextColumn } from '../TextColumn';
import { Touchable } from '../Touchable';
import { UserText } from '../UserText';

export interface ListRowProps {
  glyph: Glyph;
  label: string;
  /** A second line under `label`. */
  description?: string;
  isDestructive?: boolean;
}

/** An icon and a label, followed by `children`. */
export function ListRow({
  glyph,
  label,
  description,
  isDestructive,
  children,
}: ListRowProps & { children?: ReactNode }): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      <Icon glyph={glyph} color={isDestructive ? 'danger' : 'accentText'} />
      <Row isJustified style={layoutStyles.fill}>
        <TextColumn style={styles.labels}>
          <AppText color={isDestructive ? 'danger' : 'textPrimary'}>{label}</AppText>
          {description !== undefined && (
            <UserText variant="caption" color="textSecondary">
              {description}
            </UserText>
          )}
        </TextColumn>
        {children}
      </Row>
    </Row>
  );
}

interface LinkRowProps extends ListRowProps {
  value?: string;
  onPress: () => void;
}

/** A row that opens a screen or a sheet. */
export function LinkRow({ value, onPress, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={joinSpokenDetails(rowProps.label, value, rowProps.description)}
      onPress={onPress}
    >
      <ListRow {...rowProps}>
        <Row gap="xs" style={layoutStyles.shrink}>
          {value !== undefined && (
            <AppText variant="caption" color="textSecondary" style={layoutStyles.shrink}>
              {value}
            </AppText>
          )}
          {!rowProps.isDestructive && <Chevron />}
        </Row>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  labels: { paddingVertical: SPACING.xs },
});
