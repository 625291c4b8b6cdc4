import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLocalization } from '@/hooks/useLocalization';
import { isolateUserText } from '@/i18n/userTextScript';
import type { IdentityQuestion as Question } from '@/store/data/dataStore';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { TopicCard } from '../ui/cards/TopicCard';
import { layoutStyles } from '../ui/layoutStyles';
import { TextButton } from '../ui/TextButton';

/** Not a sheet, because iOS cannot present a modal while the document picker is closing. */
export function IdentityQuestion({
  question: { backupPlayerName, submitAnswer },
}: {
  question: Question;
}): ReactNode {
  const { translate, direction } = useLocalization();
  const title = translate('data.identity.title');

  useAnnouncement(title);

  return (
    <TopicCard
      glyph={Users}
      title={title}
      description={
        backupPlayerName === null
          ? translate('data.identity.unnamed')
          : translate('data.identity.named', { name: isolateUserText(backupPlayerName, direction) })
      }
    >
      <AppText variant="caption" color="textSecondary">
        {translate('data.identity.hint')}
      </AppText>
      <Button
        label={translate('data.identity.samePerson')}
        onPress={() => submitAnswer('samePerson')}
      />
      <Button
        variant="secondary"
        label={translate('data.identity.otherPerson')}
        onPress={() => submitAnswer('otherPerson')}
      />
      <View style={layoutStyles.centered}>
        <TextButton label={translate('common.cancel')} onPress={() => submitAnswer('cancel')} />
      </View>
    </TopicCard>
  );
}
