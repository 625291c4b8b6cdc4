import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useTheme';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { SPACING } from '@/theme/metrics';

import { AppText } from '../AppText';
import { useSurfaceStyles } from './useSurfaceStyles';
import { Icon, type Glyph } from '../Icon';
import { layoutStyles } from '../layoutStyles';
import { Row } from '../Row';
import { TextButton, type LabelledAction } from '../TextButton';
import { TextColumn } from '../TextColumn';

const ICON_COLORS = { info: 'accentText', success: 'success', error: 'danger' } as const;

const MIN_MESSAGE_WIDTH = 150;

export interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof ICON_COLORS;
  glyph?: Glyph;
  action?: LabelledAction;
  /** Has a screen reader announce the banner, for a result that the user is waiting for. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice, with an optional action. */
export function Banner({
  message,
  title,
  tone = 'info',
  glyph = CircleAlert,
  action,
  isAnnounced,
  style,
}: BannerProps): ReactNode {
  const surfaceStyles = useSurfaceStyles();
  const styles = useStyles();

  useAnnouncement(isAnnounced ? joinSpokenDetails(title, message) : null);

  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      style={[surfaceStyles.surface, styles.banner, style, tone === 'error' && styles.error]}
    >
      <TextColumn minWidth={MIN_MESSAGE_WIDTH} style={styles.content}>
        <Icon glyph={glyph} color={ICON_COLORS[tone]} />
        <View style={layoutStyles.fill}>
          {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
          <AppText variant="caption" color={title === undefined ? 'textPrimary' : 'textSecondary'}>
            {message}
          </AppText>
        </View>
      </TextColumn>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
  },
  error: { backgroundColor: colors.dangerSurface, borderColor: colors.danger },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
}));
