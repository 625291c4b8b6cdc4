import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Dot } from '@/components/ui/Dot';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Row } from '@/components/ui/Row';
import { LINK_STATUS_COLORS } from '@/components/watch/linkStatusColors';
import { useLocalization } from '@/hooks/useLocalization';
import { joinSpokenDetails } from '@/i18n/joinDetails';
import { SPACING } from '@/theme/metrics';

import type { ControllerProps } from '../watchController';

/** The phone-connection dot. A lost connection is also named, so that colour is not the only cue. */
export function PhoneIndicator({ controller }: ControllerProps): ReactNode {
  const { translate } = useLocalization();
  const isConnected = useStore(controller.faceStore, (state) => state.isPhoneConnected);
  const status = isConnected ? 'connected' : 'notConnected';
  const statusText = translate(`watch.status.${status}`);

  return (
    <Row
      accessible
      role="img"
      accessibilityLabel={joinSpokenDetails(translate('sources.phone'), statusText)}
      gap="xs"
      style={styles.indicator}
    >
      <Icon glyph={Smartphone} size="sm" />
      <Dot color={LINK_STATUS_COLORS[status]} />
      {!isConnected && (
        <AppText variant="iconLabel" color="danger" numberOfLines={1} style={layoutStyles.shrink}>
          {statusText}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: SPACING.lg, justifyContent: 'center', paddingHorizontal: SPACING.xl },
});
