import { range } from 'd3-array';

import { buildPlayer, buildSession, buildSwing } from '@dev/fixtures/builders';

import type { TestApp } from '../../__tests__/testApp';

export const MAYA = buildPlayer({ name: 'Maya' });
export const LEO = buildPlayer({ name: 'Leo', handed: 'left' });
export const MAYA_SESSION = buildSession({ playerId: MAYA.id, title: 'New grip' });

/** Maya has one titled session of `swingCount` forehands, and Leo has no swings. */
export function buildFamilySeed(swingCount = 3) {
  const swings = range(swingCount).map(() =>
    buildSwing({ playerId: MAYA.id, sessionId: MAYA_SESSION.id, strokeSide: 'forehand' }),
  );
  return { otherPlayers: [MAYA, LEO], sessions: [MAYA_SESSION], swings };
}

export function getPlayerSwings({ swingStore }: TestApp, playerId: string) {
  return swingStore.getState().summaries.filter((swing) => swing.playerId === playerId);
}

export function getPlayerNames({ playerStore }: TestApp) {
  return playerStore.getState().players.map((player) => player.name);
}
