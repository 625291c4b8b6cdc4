import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { TEXT_VARIANTS } from '@/theme/typography';

import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Dot';
import { layoutStyles } from '../ui/layoutStyles';

interface HelpItemProps {
  title: string;
  text: string;
  color?: ColorName;
}

/** One bulleted entry of a help topic. */
export function HelpItem({ title, text, color = 'accentText' }: HelpItemProps): ReactNode {
  return (
    <View accessible style={styles.item}>
      <View style={styles.bullet}>
        <Dot color={color} />
      </View>
      <View style={layoutStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText color="textSecondary">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  bullet: { height: TEXT_VARIANTS.body.lineHeight, justifyContent: 'center' },
});
