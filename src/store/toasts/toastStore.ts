import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TranslationKey } from '@/i18n/translator';

const DEFAULT_TOAST_DURATION_MS = 4000;
export const SWING_TOAST_KEY = 'swing';

interface ToastMessage {
  messageKey: TranslationKey;
  /** Selects the plural form of `messageKey`. */
  count?: number;
  tone?: 'info' | 'error';
  action?: { labelKey: TranslationKey; onPress: () => void };
  durationMs?: number;
}

export interface MessageToast extends ToastMessage {
  kind: 'message';
  key: TranslationKey;
}

export interface SwingToast {
  kind: 'swing';
  key: typeof SWING_TOAST_KEY;
  swingId: string;
  maxSpeedKmh: number;
}

export type Toast = MessageToast | SwingToast;

interface ToastState {
  /** Oldest first. */
  toasts: readonly Toast[];
  /** While a sheet is open, it shows the error toasts. */
  openSheetCount: number;
  /** The pinned controls of the focused screen, which toasts stay above. */
  footer: { height: number } | null;
  /** Replaces a toast with the same `messageKey` and restarts its timeout. */
  showMessage: (message: ToastMessage) => void;
  showSwing: (swingId: string, maxSpeedKmh: number) => void;
  dismissToast: (key: Toast['key']) => void;
  dismissAllToasts: () => void;
  /** Counts a sheet as open until the returned function is called. */
  registerSheet: () => () => void;
  /** Sets `footer` until the returned function is called, or another footer replaces it. */
  registerFooter: (height: number) => () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function isErrorToast(toast: Toast): toast is MessageToast & { tone: 'error' } {
  return toast.kind === 'message' && toast.tone === 'error';
}

/** An error or an action stays for its full duration. Other toasts replace one another. */
function isReplaceable(toast: Toast): boolean {
  return toast.kind === 'swing' || (toast.tone !== 'error' && toast.action === undefined);
}

function isReplacedBy(toast: Toast, newToast: Toast): boolean {
  return toast.key === newToast.key || (isReplaceable(toast) && isReplaceable(newToast));
}

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set, get) => {
    function removeToasts(isRemoved: (toast: Toast) => boolean): void {
      set({ toasts: get().toasts.filter((toast) => !isRemoved(toast)) });
    }

    function showToast(newToast: Toast, durationMs = DEFAULT_TOAST_DURATION_MS): void {
      set({
        toasts: [...get().toasts.filter((toast) => !isReplacedBy(toast, newToast)), newToast],
      });
      setTimeout(() => removeToasts((toast) => toast === newToast), durationMs);
    }

    return {
      toasts: [],
      openSheetCount: 0,
      footer: null,
      showMessage: (message) =>
        showToast({ ...message, kind: 'message', key: message.messageKey }, message.durationMs),
      showSwing: (swingId, maxSpeedKmh) =>
        showToast({ kind: 'swing', key: SWING_TOAST_KEY, swingId, maxSpeedKmh }),
      dismissToast: (key) => removeToasts((toast) => toast.key === key),
      dismissAllToasts: () => set({ toasts: [] }),
      registerSheet() {
        set({ openSheetCount: get().openSheetCount + 1 });
        return () => set({ openSheetCount: get().openSheetCount - 1 });
      },
      registerFooter(height) {
        const footer = { height };
        set({ footer });
        return () => {
          if (get().footer === footer) set({ footer: null });
        };
      },
    };
  });
}
