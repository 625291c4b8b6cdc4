import { createToastStore } from '../toastStore';

function createToasts() {
  const store = createToastStore();
  return { ...store.getState(), getKeys: () => store.getState().toasts.map((toast) => toast.key) };
}

describe('toastStore', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('removes a toast after its duration', () => {
    const { showMessage, getKeys } = createToasts();
    showMessage({ messageKey: 'share.failed', durationMs: 1000 });

    jest.advanceTimersByTime(1000);

    expect(getKeys()).toEqual([]);
  });

  it('restarts the timeout of a repeated message', () => {
    const { showMessage, getKeys } = createToasts();
    showMessage({ messageKey: 'share.failed', durationMs: 1000 });
    jest.advanceTimersByTime(900);

    showMessage({ messageKey: 'share.failed', durationMs: 1000 });
    jest.advanceTimersByTime(900);

    expect(getKeys()).toEqual(['share.failed']);
  });

  it('replaces a hint with the next swing', () => {
    const { showMessage, showSwing, getKeys } = createToasts();
    showMessage({ messageKey: 'measure.rejection.tooShort' });

    showSwing('swingId', 80);

    expect(getKeys()).toEqual(['swing']);
  });

  it('keeps an error beside the next swing', () => {
    const { showMessage, showSwing, getKeys } = createToasts();
    showMessage({ messageKey: 'storage.editFailed', tone: 'error' });

    showSwing('swingId', 80);

    expect(getKeys()).toEqual(['storage.editFailed', 'swing']);
  });
});

describe('registerFooter', () => {
  it('clears the footer when it is unregistered', () => {
    const store = createToastStore();
    const unregisterFooter = store.getState().registerFooter(80);

    unregisterFooter();

    expect(store.getState().footer).toBeNull();
  });

  it('keeps a later footer when an earlier one is unregistered', () => {
    const store = createToastStore();
    const unregisterEarlierFooter = store.getState().registerFooter(80);
    store.getState().registerFooter(120);

    unregisterEarlierFooter();

    expect(store.getState().footer).toEqual({ height: 120 });
  });
});
