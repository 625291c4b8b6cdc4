import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSurfaceStyles } from '@/components/ui/cards/useSurfaceStyles';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/theme/metrics';
import type { DevEnvironmentProps } from '@dev/environment/devEnvironment';

import { DEV_PANEL_TITLE, DevControls } from './DevControls';

/** The dev panel of a wide window: a collapsible card that leaves the app usable. */
export function DevPanelCard({ environment }: DevEnvironmentProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={[surface, layoutStyles.shrink]}>
      <Touchable
        accessibilityLabel={DEV_PANEL_TITLE}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Icon glyph={Wrench} size="md" color="accentText" />
        <AppText variant="bodyStrong" style={layoutStyles.fill}>
          {DEV_PANEL_TITLE}
        </AppText>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} size="md" />
      </Touchable>
      {isExpanded && (
        <ScrollView contentContainerStyle={styles.content}>
          <DevControls environment={environment} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
