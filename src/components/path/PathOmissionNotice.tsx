import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { PathOmissionReason } from '@/logic/models/swing';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { GlyphTile } from '../ui/GlyphTile';
import { layoutStyles } from '../ui/layoutStyles';

/** Says why a swing has no path, and how to get one next time. */
export function PathOmissionNotice({ reason }: { reason: PathOmissionReason }): ReactNode {
  const { translate } = useLocalization();

  return (
    <View accessible style={[layoutStyles.centered, styles.notice]}>
      <GlyphTile glyph={RouteOff} />
      <AppText variant="sectionTitle" align="center">
        {translate('path.omitted.title')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {translate(`path.omitted.${reason}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xxl },
});
