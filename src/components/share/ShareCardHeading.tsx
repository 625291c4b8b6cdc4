import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePlayer } from '@/hooks/usePlayer';
import type { SportId } from '@/logic/models/sport';

import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerTitle } from '../players/PlayerTitle';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { SPORT_GLYPHS } from '../ui/sportGlyphs';
import { UserText } from '../ui/UserText';

export interface SportHeadingProps {
  sportId: SportId;
  title: string;
}

export function SportHeading({ sportId, title }: SportHeadingProps): ReactNode {
  return (
    <Row style={layoutStyles.shrink}>
      <Icon glyph={SPORT_GLYPHS[sportId]} color="accentText" />
      <UserText variant="headerTitle" numberOfLines={2} style={layoutStyles.shrink}>
        {title}
      </UserText>
    </Row>
  );
}

export interface ShareCardHeadingProps extends SportHeadingProps {
  playerId: string;
}

/** `title` under the player's name. It stands alone if the player has none: "You" names nobody. */
export function ShareCardHeading({ playerId, sportId, title }: ShareCardHeadingProps): ReactNode {
  const player = usePlayer(playerId);
  if (player.name === null) return <SportHeading sportId={sportId} title={title} />;

  return (
    <Row gap="md">
      <PlayerAvatar player={player} size="lg" />
      <View style={layoutStyles.fill}>
        <PlayerTitle player={player} />
        <UserText variant="caption" color="textSecondary" numberOfLines={1}>
          {title}
        </UserText>
      </View>
    </Row>
  );
}
