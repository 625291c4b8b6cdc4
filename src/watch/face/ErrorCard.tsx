import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLocalization } from '@/hooks/useLocalization';
import type { WorkoutError } from '@/logic/watch/linkState';
import { SPACING } from '@/theme/metrics';

export function ErrorCard({ error }: { error: WorkoutError }): ReactNode {
  const { translate } = useLocalization();

  return (
    <ScrollView role="alert" alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Icon glyph={CircleAlert} color="danger" />
      <AppText variant="button" align="center">
        {translate(`watch.errors.${error}.title`)}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {translate(`watch.errors.${error}.fixStep`)}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
