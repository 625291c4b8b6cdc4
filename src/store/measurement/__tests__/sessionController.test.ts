import type { Swing } from '@/logic/models/swing';
import { createFakeMotionSource } from '@dev/fakes/fakeMotionSource';

import { createFakeCapture } from './fakeCapture';
import { createSessionController } from '../sessionController';

const OPTIONS = { sportId: 'tennis', playerId: 'first', handedness: 'right' } as const;
const TEN_MINUTES_MS = 600_000;

function startSession() {
  const capture = createFakeCapture();
  const controller = createSessionController({
    source: 'phone',
    motionSource: createFakeMotionSource(),
    getTimeMs: () => Date.now(),
    getUtcOffsetMinutes: () => 0,
    startCapture: capture.startCapture,
  });
  const swings: Swing[] = [];
  controller.onEvent((event) => event.type === 'swing' && swings.push(event.swing));
  controller.startSession(OPTIONS);
  return { controller, capture, swings };
}

beforeEach(() => jest.useFakeTimers());

describe('the idle timeout', () => {
  it('stops a session after ten minutes without a swing', () => {
    const { controller } = startSession();

    jest.advanceTimersByTime(TEN_MINUTES_MS);

    expect(controller.state.getState()).toMatchObject({
      session: { state: 'stopped' },
      endReason: 'idleTimeout',
    });
  });

  it('restarts with each swing', () => {
    const { controller, capture } = startSession();
    jest.advanceTimersByTime(TEN_MINUTES_MS - 1);

    capture.emitSwing();
    jest.advanceTimersByTime(TEN_MINUTES_MS - 1);

    expect(controller.state.getState().session?.state).toBe('measuring');
  });
});

describe('a pause', () => {
  it('ignores a swing', () => {
    const { controller, capture, swings } = startSession();
    controller.pauseDetection();

    capture.emitSwing();

    expect(swings).toEqual([]);
  });

  it('ignores a swing that started before its end', () => {
    const { controller, capture, swings } = startSession();
    controller.pauseDetection();
    controller.resumeDetection(null);

    capture.emitSwing({}, Date.now() - 200);

    expect(swings).toEqual([]);
  });

  it('is followed by the swings of a set', () => {
    const { controller, capture, swings } = startSession();
    controller.pauseDetection();
    controller.resumeDetection({ index: 1, kind: 'warmUp' });

    capture.emitSwing();

    expect(swings).toMatchObject([{ set: { index: 1, kind: 'warmUp' } }]);
  });

  it('keeps the sensors running for the session of another player', () => {
    const { controller, capture } = startSession();
    controller.pauseDetection();

    controller.startSession({ ...OPTIONS, playerId: 'guest' });

    expect(capture.startCapture).toHaveBeenCalledTimes(1);
  });

  it('mirrors the stroke side for a next player of the other handedness', () => {
    const { controller, capture, swings } = startSession();
    controller.pauseDetection();
    controller.startSession({ ...OPTIONS, playerId: 'guest', handedness: 'left' });
    controller.resumeDetection(null);

    capture.emitSwing({ strokeSide: 'forehand' });

    expect(swings).toMatchObject([{ playerId: 'guest', strokeSide: 'backhand' }]);
  });
});
