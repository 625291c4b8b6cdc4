import type { NewPlayer } from '@/logic/players/roster';
import { createDemoPlayers } from '@dev/demo/demoPlayers';
import { buildPlayer } from '@dev/fixtures/builders';

import { launchSeededApp, relaunchApp } from '../../__tests__/testApp';

const NEW_PLAYERS: NewPlayer[] = [
  { name: 'Zoë', handed: 'left' },
  { name: 'Ravi', handed: 'right' },
];

beforeEach(() => jest.useFakeTimers());

describe('addPlayers', () => {
  it('stores the players after the existing ones', async () => {
    const app = await launchSeededApp({});

    app.playerStore.getState().addPlayers(NEW_PLAYERS);
    await jest.advanceTimersByTimeAsync(0);

    const { players } = (await relaunchApp(app)).playerStore.getState();
    expect(players).toMatchObject([{ name: null }, ...NEW_PLAYERS]);
  });

  it('assigns the colours that are not in use', async () => {
    const app = await launchSeededApp({ otherPlayers: [buildPlayer({ color: 'green' })] });

    const players = app.playerStore.getState().addPlayers(NEW_PLAYERS);

    expect(players.map((player) => player.color)).toEqual(['blue', 'orange']);
  });

  it('accepts the 200th player', async () => {
    const { playerStore } = await launchSeededApp({ otherPlayers: createDemoPlayers(197) });

    playerStore.getState().addPlayers(NEW_PLAYERS);

    expect(playerStore.getState().players).toHaveLength(200);
  });

  it('rejects a list that exceeds 200 players', async () => {
    const { playerStore } = await launchSeededApp({ otherPlayers: createDemoPlayers(198) });

    expect(() => playerStore.getState().addPlayers(NEW_PLAYERS)).toThrow(RangeError);
  });
});
