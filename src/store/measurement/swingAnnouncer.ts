import type { Swing } from '@/logic/models/swing';
import { convertFromKmh } from '@/logic/speedUnits';
import type { Services } from '@/services/types';

import type { SpeakText } from './speaker';
import type { SettingsStore } from '../settings/settingsStore';
import type { SwingStore } from '../swings/swingStore';
import type { ToastStore } from '../toasts/toastStore';

/** Confirms a swing by toast, haptic and speech. `swing` must already be in the swing store. */
export type AnnounceSwing = (swing: Swing) => void;

interface SwingAnnouncerDependencies {
  services: Pick<Services, 'haptics'>;
  settingsStore: SettingsStore;
  swingStore: SwingStore;
  toastStore: ToastStore;
  speakText: SpeakText;
}

export function createSwingAnnouncer({
  services: { haptics },
  settingsStore,
  swingStore,
  toastStore,
  speakText,
}: SwingAnnouncerDependencies): AnnounceSwing {
  return ({ id, maxSpeedKmh }) => {
    const { isHapticsEnabled, unit } = settingsStore.getState().settings;
    const isRecord = swingStore.getState().records.some((record) => record.id === id);
    const playFeedback = isRecord ? haptics.playRecordFeedback : haptics.playSwingFeedback;

    toastStore.getState().showSwing(id, maxSpeedKmh);
    if (isHapticsEnabled) playFeedback();
    speakText((translate) => {
      const count = Math.round(convertFromKmh(maxSpeedKmh, unit));
      const speed = translate(`speech.${unit}`, { count });
      return isRecord ? translate('speech.newRecord', { speed }) : speed;
    });
  };
}
