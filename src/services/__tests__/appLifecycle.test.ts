import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from '../appLifecycle';

const nativeListeners = new Set<(state: AppStateStatus) => void>();

function emitAppState(state: AppStateStatus) {
  nativeListeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  nativeListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

describe('createAppLifecycle', () => {
  it.each([
    ['onBackground', 'background'],
    ['onBackground', 'inactive'],
    ['onForeground', 'active'],
  ] as const)('fires %s when the state becomes %s', (methodName, state) => {
    const listener = jest.fn();
    createAppLifecycle()[methodName](listener);

    emitAppState(state);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['onBackground', 'active'],
    ['onForeground', 'background'],
    ['onForeground', 'inactive'],
  ] as const)('does not fire %s when the state becomes %s', (methodName, state) => {
    const listener = jest.fn();
    createAppLifecycle()[methodName](listener);

    emitAppState(state);

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its native listener on unsubscribe', () => {
    const unsubscribe = createAppLifecycle().onBackground(jest.fn());

    unsubscribe();

    expect(nativeListeners.size).toBe(0);
  });
});
