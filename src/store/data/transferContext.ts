import type { SessionStore } from '../sessions/sessionStore';
import type { SettingsStore } from '../settings/settingsStore';
import type { SwingStore } from '../swings/swingStore';

/** What an export or a restore works with. */
export interface TransferContext {
  settingsStore: SettingsStore;
  sessionStore: SessionStore;
  swingStore: SwingStore;
  /** `progressRatio` runs from 0 to 1. */
  reportProgress: (progressRatio: number) => void;
}

/** Repeats a load that failed at launch, so that no transfer takes unread data for absent data. */
export async function loadGoalsAndSessions(context: TransferContext): Promise<void> {
  const hasSettings = await context.settingsStore.getState().loadSettings();
  const hasSessions = await context.sessionStore.getState().loadSessions();
  if (!hasSettings || !hasSessions) throw new Error('Reading the settings or the sessions failed');
}
