import type { TranslationKey } from '@/i18n/translator';
import type { SetKind, Swing, SwingSummary } from '@/logic/models/swing';
import type { ColorName } from '@/theme/colors';

interface SetKindMark {
  labelKey: TranslationKey;
  color: ColorName;
}

const SET_KIND_MARKS: Partial<Record<SetKind, SetKindMark>> = {
  warmUp: { labelKey: 'workout.instructions.warmUp', color: 'phaseFollowThrough' },
  nonDominant: { labelKey: 'workout.instructions.otherSide', color: 'phasePreparation' },
};

/** Returns how lists and charts mark a swing that stays out of averages. A regular one has none. */
export function getSetKindMark({
  set,
}: Pick<Swing | SwingSummary, 'set'>): SetKindMark | undefined {
  return set ? SET_KIND_MARKS[set.kind] : undefined;
}
