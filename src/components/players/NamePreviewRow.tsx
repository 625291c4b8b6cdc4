import CopyX from 'lucide-react-native/icons/copy-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { isolateUserText } from '@/i18n/userTextScript';
import type { PlayerColor } from '@/logic/models/player';
import type { Handedness } from '@/logic/models/settings';
import type { NameEntry } from '@/logic/players/nameList';
import { AVATAR_SIZES } from '@/theme/avatarSizes';
import { BUTTON_HEIGHT, SPACING } from '@/theme/metrics';

import { HandednessControl } from './HandednessControl';
import { PlayerAvatar } from './PlayerAvatar';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { TextColumn } from '../ui/TextColumn';
import { UserText } from '../ui/UserText';

interface NamePreviewRowProps {
  entry: NameEntry;
  /** Undefined for a duplicate, which is not added. */
  color: PlayerColor | undefined;
  handed: Handedness;
  onSelectHandedness: (handed: Handedness) => void;
}

export function NamePreviewRow({
  entry: { name, isTruncated, duplicateSource },
  color,
  handed,
  onSelectHandedness,
}: NamePreviewRowProps): ReactNode {
  const { translate, direction } = useLocalization();
  const warning = duplicateSource ?? (isTruncated ? 'truncated' : null);

  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.avatar}>
        {color ? <PlayerAvatar player={{ name, color }} size="sm" /> : <Icon glyph={CopyX} />}
      </View>
      <Row isJustified style={layoutStyles.fill}>
        <TextColumn minWidth={80}>
          <UserText variant="bodyStrong" color={color ? 'textPrimary' : 'textSecondary'}>
            {isolateUserText(name, direction)}
          </UserText>
          {warning && (
            <AppText variant="caption" color="accentText">
              {translate(`player.add.warnings.${warning}`)}
            </AppText>
          )}
        </TextColumn>
        {color && (
          <HandednessControl
            accessibilityLabel={joinSpokenDetails(translate('settings.handedness'), name)}
            handed={handed}
            onSelect={onSelectHandedness}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: BUTTON_HEIGHT,
    paddingStart: SPACING.md,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  avatar: { width: AVATAR_SIZES.sm.diameter, alignItems: 'center' },
});
