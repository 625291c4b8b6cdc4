import type { AppLifecycle, Unsubscribe } from '@/services/types';

export interface FakeAppLifecycle extends AppLifecycle {
  enterBackground: () => void;
  enterForeground: () => void;
}

type Listener = () => void;

function addListener(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const backgroundListeners = new Set<Listener>();
  const foregroundListeners = new Set<Listener>();
  return {
    onBackground: (listener) => addListener(backgroundListeners, listener),
    onForeground: (listener) => addListener(foregroundListeners, listener),
    enterBackground: () => [...backgroundListeners].forEach((listener) => listener()),
    enterForeground: () => [...foregroundListeners].forEach((listener) => listener()),
  };
}
