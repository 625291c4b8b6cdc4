import { range } from 'd3-array';

import { buildSwingSummary } from '@dev/fixtures/builders';

import type { ContestSetup } from '../../models/contest';
import type { SwingSummary } from '../../models/swing';
import {
  createContest,
  endContestEarly,
  reduceContest,
  type ContestEvent,
  type ContestProgress,
} from '../contestMachine';
import { getCandidateStatus, selectCandidateIds } from '../turnCandidates';

const FIELDS = { id: 'contest', startedAt: '2026-03-14T10:00:00.000Z', utcOffsetMinutes: 0 };
const SETUP: ContestSetup = {
  playerIds: ['a', 'b', 'c'],
  sportId: 'tennis',
  roundCount: 2,
  turnSwingCount: 2,
  scoring: 'best',
};

function createMachine(setup: Partial<ContestSetup> = {}) {
  let progress: ContestProgress = {
    contest: createContest({ ...SETUP, ...setup }, FIELDS),
    phase: 'handover',
  };
  let rosterIds = [...progress.contest.playerIds, 'late'];
  const swings: SwingSummary[] = [];

  function sendEvent(event: ContestEvent) {
    const { discardedSwingIds } = progress.contest;
    const countedSwings = swings.filter(({ id }) => !discardedSwingIds.includes(id));
    progress = reduceContest(progress, event, { swings: countedSwings, rosterIds });
  }

  function addSwing() {
    const [{ playerId, roundIndex }] = progress.contest.pendingTurns;
    swings.push(buildSwingSummary({ playerId, set: { index: roundIndex, kind: 'regular' } }));
    sendEvent({ type: 'contextChanged' });
  }

  return {
    swings,
    sendEvent,
    addSwing,
    getContest: () => progress.contest,
    getPhase: () => progress.phase,
    /** Formats each turn as its player and its round index. */
    formatQueue: () =>
      progress.contest.pendingTurns.map((turn) => turn.playerId + turn.roundIndex).join(' '),
    playTurns(turnCount: number) {
      for (let turnIndex = 0; turnIndex < turnCount; turnIndex += 1) {
        sendEvent({ type: 'ready' });
        while (progress.phase === 'measuring') addSwing();
        sendEvent({ type: 'timerFired' });
      }
    },
    deletePlayer(playerId: string) {
      rosterIds = rosterIds.filter((id) => id !== playerId);
      sendEvent({ type: 'contextChanged' });
    },
  };
}

it('schedules every player once in each round', () => {
  expect(createMachine().formatQueue()).toBe('a0 b0 c0 a1 b1 c1');
});

it.each([1, 41])('rejects a contest of %i players', (playerCount) => {
  expect(() => createMachine({ playerIds: range(playerCount).map(String) })).toThrow(RangeError);
});

describe('a turn', () => {
  it('stays current while its last result is shown', () => {
    const machine = createMachine();
    machine.sendEvent({ type: 'ready' });

    machine.addSwing();
    machine.addSwing();

    expect(machine.getPhase()).toBe('turnResult');
    expect(machine.formatQueue()).toBe('a0 b0 c0 a1 b1 c1');
  });

  it('hands over to the next player after its result', () => {
    const machine = createMachine();

    machine.playTurns(1);

    expect(machine.getPhase()).toBe('handover');
    expect(machine.formatQueue()).toBe('b0 c0 a1 b1 c1');
  });

  it('stays current if it is paused midway', () => {
    const machine = createMachine();
    machine.sendEvent({ type: 'ready' });
    machine.addSwing();

    machine.sendEvent({ type: 'pause' });

    expect(machine.getPhase()).toBe('handover');
    expect(machine.formatQueue()).toBe('a0 b0 c0 a1 b1 c1');
  });

  it('ignores a skip while it is measured', () => {
    const machine = createMachine();
    machine.sendEvent({ type: 'ready' });

    machine.sendEvent({ type: 'skip' });

    expect(machine.formatQueue()).toBe('a0 b0 c0 a1 b1 c1');
  });

  it('completes the contest if it is the last', () => {
    const machine = createMachine();

    machine.playTurns(6);

    expect(endContestEarly(machine.getContest()).status).toBe('completed');
  });
});

describe('a skip', () => {
  it('defers the turn to the end of its round', () => {
    const machine = createMachine();

    machine.sendEvent({ type: 'skip' });

    expect(machine.formatQueue()).toBe('b0 c0 a0 a1 b1 c1');
  });

  it('drops a turn that has been deferred before', () => {
    const machine = createMachine();
    machine.sendEvent({ type: 'skip' });
    machine.sendEvent({ type: 'skip' });
    machine.playTurns(1);

    machine.sendEvent({ type: 'skip' });

    expect(machine.formatQueue()).toBe('b0 a1 b1 c1');
  });

  it('drops the last turn of a round', () => {
    const machine = createMachine();
    machine.playTurns(2);

    machine.sendEvent({ type: 'skip' });

    expect(machine.formatQueue()).toBe('a1 b1 c1');
  });

  it('lets the player make up a dropped turn in a later round', () => {
    const machine = createMachine();
    machine.playTurns(2);
    machine.sendEvent({ type: 'skip' });

    machine.sendEvent({ type: 'selectNext', playerId: 'c' });

    expect(machine.formatQueue()).toBe('c0 a1 b1 c1');
  });
});

describe('a late arrival', () => {
  it('goes last in each round', () => {
    const machine = createMachine();

    machine.sendEvent({ type: 'join', playerIds: ['late'] });

    expect(machine.formatQueue()).toBe('a0 b0 c0 late0 a1 b1 c1 late1');
  });

  it('makes up the missed rounds at the end of the current one', () => {
    const machine = createMachine();
    machine.playTurns(4);

    machine.sendEvent({ type: 'join', playerIds: ['late'] });

    expect(machine.formatQueue()).toBe('b1 c1 late0 late1');
  });

  it('joins when selected for the next turn', () => {
    const machine = createMachine();

    machine.sendEvent({ type: 'selectNext', playerId: 'late' });

    expect(machine.formatQueue()).toBe('late0 a0 b0 c0 a1 b1 c1 late1');
  });

  it('cannot join a contest of 40 players', () => {
    const machine = createMachine({ playerIds: range(40).map(String) });

    machine.sendEvent({ type: 'selectNext', playerId: 'late' });

    expect(machine.formatQueue()).not.toContain('late');
  });
});

describe('a redo', () => {
  it('makes the last turn current again, across a round boundary', () => {
    const machine = createMachine();
    machine.playTurns(3);

    machine.sendEvent({ type: 'redo' });

    expect(machine.formatQueue()).toBe('c0 a1 b1 c1');
  });

  it('discards only the swings of that turn', () => {
    const machine = createMachine();
    machine.playTurns(4);

    machine.sendEvent({ type: 'redo' });

    const lastTurnSwingIds = machine.swings.slice(-2).map(({ id }) => id);
    expect(machine.getContest().discardedSwingIds).toEqual(lastTurnSwingIds);
  });

  it('restarts a half-finished turn without repeating it', () => {
    const machine = createMachine();
    machine.sendEvent({ type: 'ready' });
    machine.addSwing();
    machine.sendEvent({ type: 'pause' });

    machine.sendEvent({ type: 'redo' });

    expect(machine.formatQueue()).toBe('a0 b0 c0 a1 b1 c1');
  });
});

describe('deleting a player', () => {
  it('hands over if it is their turn', () => {
    const machine = createMachine();
    machine.sendEvent({ type: 'ready' });

    machine.deletePlayer('a');

    expect(machine.getPhase()).toBe('handover');
    expect(machine.formatQueue()).toBe('b0 c0 b1 c1');
  });

  it('does not interrupt the turn of another', () => {
    const machine = createMachine();
    machine.sendEvent({ type: 'ready' });

    machine.deletePlayer('b');

    expect(machine.getPhase()).toBe('measuring');
  });

  it('completes a contest in which only their turn remains', () => {
    const machine = createMachine();
    machine.playTurns(5);

    machine.deletePlayer('c');

    expect(machine.getContest().status).toBe('completed');
  });
});

it('offers the next turn to waiting, skipped and new players, but not to one who has finished', () => {
  const machine = createMachine({ roundCount: 1 });
  machine.playTurns(1);
  machine.sendEvent({ type: 'skip' });
  const contest = machine.getContest();

  const candidateIds = selectCandidateIds(contest, machine.swings, ['a', 'b', 'c', 'late']);

  expect(candidateIds.map((id) => [id, getCandidateStatus(contest, machine.swings, id)])).toEqual([
    ['c', 'waiting'],
    ['b', 'skipped'],
    ['late', 'notJoined'],
  ]);
});
