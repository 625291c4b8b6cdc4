import type { Swing } from '@/logic/models/swing';
import { convertFromKmh } from '@/logic/speedUnits';
import type { Services } from '@/services/types';

import { createRestAdvisor, type RestAdvisorDependencies } from './restAdvisor';
import type { SettingsStore } from '../settings/settingsStore';

/** Confirms a swing by toast, haptic and speech. `swing` must already be in the swing store. */
export type AnnounceSwing = (swing: Swing) => void;

interface SwingAnnouncerDependencies extends RestAdvisorDependencies {
  services: Pick<Services, 'haptics'>;
  settingsStore: SettingsStore;
}

export function createSwingAnnouncer(dependencies: SwingAnnouncerDependencies): AnnounceSwing {
  const { services, settingsStore, swingStore, toastStore, speakText } = dependencies;
  const { haptics } = services;
  const adviseRest = createRestAdvisor(dependencies);

  return ({ id, sessionId, maxSpeedKmh }) => {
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
    adviseRest(sessionId);
  };
}
