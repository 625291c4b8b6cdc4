import { createLocalization } from '@/i18n/localization';
import type { Swing } from '@/logic/models/swing';
import { convertFromKmh } from '@/logic/speedUnits';
import type { Services } from '@/services/types';

import type { SettingsStore } from '../settings/settingsStore';
import type { SwingStore } from '../swings/swingStore';
import type { ToastStore } from '../toasts/toastStore';

/** Confirms a swing by toast, haptic and speech. `swing` must already be in the swing store. */
export type AnnounceSwing = (swing: Swing) => void;

interface SwingAnnouncerDependencies {
  services: Pick<Services, 'haptics' | 'speech' | 'locale'>;
  settingsStore: SettingsStore;
  swingStore: SwingStore;
  toastStore: ToastStore;
}

export function createSwingAnnouncer({
  services: { haptics, speech, locale },
  settingsStore,
  swingStore,
  toastStore,
}: SwingAnnouncerDependencies): AnnounceSwing {
  async function speakSpeed(speedKmh: number, isRecord: boolean): Promise<void> {
    const { settings } = settingsStore.getState();
    const { translate, localeTag, unit } = createLocalization(settings, locale.getDeviceLocale());
    const voice = await speech.findOfflineVoice(localeTag);
    if (voice === null) return;

    const speed = translate(`speech.${unit}`, {
      count: Math.round(convertFromKmh(speedKmh, unit)),
    });
    speech.speakText(isRecord ? translate('speech.newRecord', { speed }) : speed, voice);
  }

  return ({ id, maxSpeedKmh }) => {
    const { isHapticsEnabled, isSpeechEnabled } = settingsStore.getState().settings;
    const isRecord = swingStore.getState().records.some((record) => record.id === id);
    const playFeedback = isRecord ? haptics.playRecordFeedback : haptics.playSwingFeedback;

    toastStore.getState().showSwing(id, maxSpeedKmh);
    if (isHapticsEnabled) playFeedback();
    if (isSpeechEnabled) void speakSpeed(maxSpeedKmh, isRecord);
  };
}
