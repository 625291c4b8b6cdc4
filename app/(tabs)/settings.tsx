import Constants from 'expo-constants';
import { router } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSettings } from '@/components/settings/AppSettings';
import { DeleteAllRow } from '@/components/settings/DeleteAllRow';
import { MeasuringSettings } from '@/components/settings/MeasuringSettings';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { StorageNotice } from '@/components/storage/StorageNotice';
import { AppText } from '@/components/ui/AppText';
import { Wordmark } from '@/components/ui/brand/Wordmark';
import { LinkRow } from '@/components/ui/cards/ListRow';
import { Screen, ScreenScrollView } from '@/components/ui/screen/Screen';
import { ScreenHeader } from '@/components/ui/screen/ScreenHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { joinDetails } from '@/i18n/joinDetails';
import { SPACING } from '@/theme/metrics';

export default function SettingsScreen(): ReactNode {
  const { translate, formatNumber } = useLocalization();
  const version = Constants.expoConfig?.version?.replace(/\d/g, (digit) =>
    formatNumber(Number(digit)),
  );

  return (
    <Screen>
      <ScreenHeader title={translate('tabs.settings')} />
      <ScreenScrollView>
        <StorageNotice />
        <MeasuringSettings />
        <AppSettings />
        <SettingsSection title={translate('settings.sections.data')}>
          <LinkRow
            glyph={Upload}
            label={translate('data.title')}
            onPress={() => router.navigate('/data')}
          />
          <DeleteAllRow />
        </SettingsSection>
        <View style={styles.about}>
          <Wordmark />
          <AppText variant="caption" color="textSecondary" align="center">
            {joinDetails(
              translate('common.tagline'),
              version && translate('settings.version', { version }),
            )}
          </AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', paddingVertical: SPACING.md },
});
