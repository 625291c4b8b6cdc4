import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Card } from './Card';
import { GlyphTile } from '../GlyphTile';
import type { Glyph } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';

interface TopicCardProps {
  glyph: Glyph;
  title: string;
  description?: string;
  children?: ReactNode;
}

/** A card with an icon, a serif heading and an explanation. */
export function TopicCard({ glyph, title, description, children }: TopicCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <GlyphTile glyph={glyph} />
        <AppText role="heading" variant="sectionTitle" style={layoutStyles.fill}>
          {title}
        </AppText>
      </Row>
      {description !== undefined && <AppText color="textSecondary">{description}</AppText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
});
