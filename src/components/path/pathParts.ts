import type { TranslationKey } from '@/i18n/translator';
import type { SportId } from '@/logic/models/sport';
import type { PathPart } from '@/logic/pathView/pathCurve';
import type { ColorName } from '@/theme/colors';

export const PART_COLORS: Record<PathPart, ColorName> = {
  backswing: 'phasePreparation',
  forwardSwing: 'pathForwardSwing',
  followThrough: 'phaseFollowThrough',
};

export function getPartLabelKey(part: PathPart, sportId: SportId): TranslationKey {
  if (part === 'followThrough') return 'swing.phases.followMs';
  return part === 'forwardSwing' && sportId === 'golf'
    ? 'path.parts.downswing'
    : `path.parts.${part}`;
}
