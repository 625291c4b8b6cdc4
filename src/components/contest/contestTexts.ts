import type { Translate } from '@/i18n/translator';
import type { Contest } from '@/logic/models/contest';
import { FIRST_PLAYER_ID, type Player } from '@/logic/models/player';

/** The first player is called "You" until they have a name, which needs sentences of its own. */
export function isCalledYou({ id, name }: Player): boolean {
  return id === FIRST_PLAYER_ID && !name;
}

export function describeLength({ status, roundCount }: Contest, translate: Translate): string {
  return status === 'endedEarly'
    ? translate('contest.endedEarly')
    : translate('contest.roundCount', { count: roundCount });
}
