import { createStore, type StoreApi } from 'zustand/vanilla';

/** A mode that drives the session controller, and depends on the selection staying as it is. */
export interface GuidedMode {
  kind: 'workout' | 'contest';
  /** Ends the mode early, keeps its swings, and calls `leaveMode`. */
  endMode: () => void;
}

interface ModeState {
  /** Null during free swings. A paused mode is still active. */
  activeMode: GuidedMode | null;
  /** A change that awaits the user's consent to end the mode `modeKind`. */
  pendingChange: { modeKind: GuidedMode['kind']; applyChange: () => void } | null;
  /** Ends an active mode of another kind. */
  enterMode: (mode: GuidedMode) => void;
  leaveMode: (kind: GuidedMode['kind']) => void;
  /** Calls `applyChange` at once during free swings. Otherwise it becomes `pendingChange`. */
  guardChange: (applyChange: () => void) => void;
  /** Ends the active mode, then applies `pendingChange`. */
  confirmChange: () => void;
  cancelChange: () => void;
}

export type ModeStore = StoreApi<ModeState>;

export function createModeStore(): ModeStore {
  return createStore<ModeState>((set, get) => ({
    activeMode: null,
    pendingChange: null,
    enterMode(mode) {
      const { activeMode } = get();
      if (activeMode?.kind !== mode.kind) activeMode?.endMode();
      set({ activeMode: mode });
    },
    leaveMode(kind) {
      if (get().activeMode?.kind === kind) set({ activeMode: null });
    },
    guardChange(applyChange) {
      const { activeMode } = get();
      if (activeMode) set({ pendingChange: { modeKind: activeMode.kind, applyChange } });
      else applyChange();
    },
    confirmChange() {
      const { activeMode, pendingChange } = get();
      if (!pendingChange) return;
      activeMode?.endMode();
      set({ pendingChange: null });
      pendingChange.applyChange();
    },
    cancelChange: () => set({ pendingChange: null }),
  }));
}
