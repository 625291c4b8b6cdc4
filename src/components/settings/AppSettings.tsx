import { router } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UsersRound from 'lucide-react-native/icons/users-round';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { usePlayerStore, useSettingsStore, useWatchStore } from '@/hooks/useStores';
import { isLanguageTag, LANGUAGES } from '@/i18n/languages';

import { APPEARANCES, AppearanceSheet } from './AppearanceSheet';
import { LanguageSheet } from './LanguageSheet';
import { SettingsSection } from './SettingsSection';
import { SheetRow } from './SheetRow';
import { openPlayers } from '../players/navigation';
import { LinkRow } from '../ui/cards/ListRow';
import { WatchStatusSheet } from '../watch/WatchStatusSheet';

export function AppSettings(): ReactNode {
  const { translate, formatNumber } = useLocalization();
  const playerCount = usePlayerStore((state) => state.players.length);
  const { language, appearance } = useSettingsStore((state) => state.settings);
  const watchStatus = useWatchStore((state) => state.status);
  const languageName = isLanguageTag(language)
    ? LANGUAGES[language].nativeName
    : translate('settings.followDevice');

  return (
    <SettingsSection title={translate('settings.sections.app')}>
      <LinkRow
        glyph={UsersRound}
        label={translate('ranking.title')}
        value={playerCount > 1 ? formatNumber(playerCount) : undefined}
        onPress={openPlayers}
      />
      <SheetRow
        glyph={Languages}
        label={translate('settings.language')}
        value={languageName}
        sheet={LanguageSheet}
      />
      <SheetRow
        glyph={SunMoon}
        label={translate('settings.appearance')}
        value={translate(APPEARANCES[appearance].labelKey)}
        sheet={AppearanceSheet}
      />
      <SheetRow
        glyph={Watch}
        label={translate('watch.title')}
        value={translate(`watch.status.${watchStatus}`)}
        sheet={WatchStatusSheet}
      />
      <LinkRow
        glyph={CircleQuestionMark}
        label={translate('help.title')}
        onPress={() => router.navigate('/help')}
      />
    </SettingsSection>
  );
}
