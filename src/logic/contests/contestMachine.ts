import { omitDiscardedSwings } from './contestSwings';
import {
  appendToRound,
  canDeferTurn,
  countRemainingSwings,
  findLastTurn,
  findUnfinishedTurn,
  prependTurn,
  scheduleTurns,
  selectTurnSwings,
} from './turns';
import {
  MAX_CONTESTANT_COUNT,
  MIN_CONTESTANT_COUNT,
  type Contest,
  type ContestSetup,
} from '../models/contest';
import type { SwingSummary } from '../models/swing';

/** Long enough to bring the phone back from the follow-through and read the last result. */
export const TURN_RESULT_DURATION_MS = 4000;

/** Swings are detected only in `measuring`. It is not stored, so a launch starts at `handover`. */
export type ContestPhase = 'handover' | 'measuring' | 'turnResult';

export interface ContestProgress {
  contest: Contest;
  phase: ContestPhase;
}

interface ContestContext {
  /** The swings that count in the contest, oldest first. */
  swings: readonly SwingSummary[];
  /** The ids of the players on the phone. */
  rosterIds: readonly string[];
}

/** These change the order of the turns, and are ignored outside a handover. */
type HandoverEvent =
  | { type: 'skip' }
  | { type: 'redo' }
  | { type: 'join'; playerIds: readonly string[] }
  | { type: 'selectNext'; playerId: string };

export type ContestEvent =
  | HandoverEvent
  | { type: 'ready' }
  | { type: 'pause' }
  | { type: 'timerFired' }
  | { type: 'contextChanged' };

/** Throws a `RangeError` for too few or too many players. */
export function createContest(
  setup: ContestSetup,
  fields: Pick<Contest, 'id' | 'startedAt' | 'utcOffsetMinutes'>,
): Contest {
  const playerCount = setup.playerIds.length;
  if (playerCount < MIN_CONTESTANT_COUNT || playerCount > MAX_CONTESTANT_COUNT) {
    throw new RangeError(
      `playerIds.length must be from ${MIN_CONTESTANT_COUNT} to ${MAX_CONTESTANT_COUNT}, received ${playerCount}`,
    );
  }
  const pendingTurns = scheduleTurns(setup);
  return { ...setup, ...fields, status: 'active', pendingTurns, discardedSwingIds: [] };
}

/** Returns a contest that has already ended unchanged. */
export function endContestEarly(contest: Contest): Contest {
  if (contest.status !== 'active') return contest;
  return { ...contest, status: 'endedEarly', pendingTurns: [] };
}

/** Discards the swings of the last turn and makes it the current one. It reopens an ended contest. */
export function redoLastTurn(contest: Contest, swings: readonly SwingSummary[]): Contest {
  const turn = findLastTurn(swings);
  if (!turn) return contest;

  const swingIds = selectTurnSwings(swings, turn).map(({ id }) => id);
  return {
    ...contest,
    status: 'active',
    pendingTurns: prependTurn(contest.pendingTurns, turn),
    discardedSwingIds: [...contest.discardedSwingIds, ...swingIds],
  };
}

function skipTurn(contest: Contest): Contest {
  const [turn, ...laterTurns] = contest.pendingTurns;
  const pendingTurns = canDeferTurn(contest)
    ? appendToRound(laterTurns, { ...turn, isDeferred: true }, turn.roundIndex)
    : laterTurns;
  return { ...contest, pendingTurns };
}

/** The player is last in each round, and makes up the earlier rounds at the end of the current one. */
function addContestant(contest: Contest, playerId: string): Contest {
  const { playerIds } = contest;
  if (playerIds.includes(playerId) || playerIds.length >= MAX_CONTESTANT_COUNT) return contest;

  const currentRoundIndex = contest.pendingTurns[0].roundIndex;
  let { pendingTurns } = contest;
  for (const turn of scheduleTurns({ ...contest, playerIds: [playerId] })) {
    pendingTurns = appendToRound(pendingTurns, turn, Math.max(turn.roundIndex, currentRoundIndex));
  }
  return { ...contest, playerIds: [...playerIds, playerId], pendingTurns };
}

function selectNextPlayer(
  contest: Contest,
  playerId: string,
  swings: readonly SwingSummary[],
): Contest {
  const turn = findUnfinishedTurn(contest, swings, playerId);
  if (!turn || !contest.playerIds.includes(playerId)) return contest;
  return { ...contest, pendingTurns: prependTurn(contest.pendingTurns, turn) };
}

function reorderTurns(contest: Contest, event: HandoverEvent, { swings }: ContestContext): Contest {
  switch (event.type) {
    case 'skip':
      return skipTurn(contest);
    case 'redo':
      return redoLastTurn(contest, swings);
    case 'join':
      return event.playerIds.reduce(addContestant, contest);
    case 'selectNext':
      return selectNextPlayer(addContestant(contest, event.playerId), event.playerId, swings);
  }
}

function applyEvent(
  progress: ContestProgress,
  event: ContestEvent,
  context: ContestContext,
): ContestProgress {
  const { contest, phase } = progress;
  switch (event.type) {
    case 'contextChanged':
      return progress;
    case 'pause':
    case 'timerFired':
      return { contest, phase: 'handover' };
    case 'ready':
      return phase === 'handover' ? { contest, phase: 'measuring' } : progress;
    default:
      if (phase !== 'handover') return progress;
      return { contest: reorderTurns(contest, event, context), phase };
  }
}

/** The next player never inherits the running turn of a deleted one. */
function removeDeletedPlayers(
  { contest, phase }: ContestProgress,
  { rosterIds }: ContestContext,
): ContestProgress {
  const playerIds = contest.playerIds.filter((playerId) => rosterIds.includes(playerId));
  const pendingTurns = contest.pendingTurns.filter(({ playerId }) => rosterIds.includes(playerId));
  return {
    contest: { ...contest, playerIds, pendingTurns },
    phase: pendingTurns[0] === contest.pendingTurns[0] ? phase : 'handover',
  };
}

/** Only the stored swings finish a turn, so a restart can neither lose one nor count it twice. */
function closeFinishedTurns(
  progress: ContestProgress,
  swings: readonly SwingSummary[],
): ContestProgress {
  const { contest, phase } = progress;
  if (phase !== 'handover') {
    const isFinished = countRemainingSwings(contest, swings, contest.pendingTurns[0]) === 0;
    return isFinished ? { contest, phase: 'turnResult' } : progress;
  }

  const pendingTurns = contest.pendingTurns.filter(
    (turn) => countRemainingSwings(contest, swings, turn) > 0,
  );
  const status = pendingTurns.length > 0 ? 'active' : 'completed';
  return { contest: { ...contest, pendingTurns, status }, phase };
}

/** `progress.contest` must be active. */
export function reduceContest(
  progress: ContestProgress,
  event: ContestEvent,
  context: ContestContext,
): ContestProgress {
  const nextProgress = removeDeletedPlayers(applyEvent(progress, event, context), context);
  return closeFinishedTurns(
    nextProgress,
    omitDiscardedSwings(nextProgress.contest, context.swings),
  );
}
