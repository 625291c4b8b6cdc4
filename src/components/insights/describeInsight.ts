import Crosshair from 'lucide-react-native/icons/crosshair';
import Flame from 'lucide-react-native/icons/flame';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Metronome from 'lucide-react-native/icons/metronome';
import Scale from 'lucide-react-native/icons/scale';
import TrendingDown from 'lucide-react-native/icons/trending-down';

import type { Localization } from '@/i18n/localization';
import type { Insight } from '@/logic/insights/insight';

import type { Glyph } from '../ui/Icon';

interface InsightDescription {
  glyph: Glyph;
  title: string;
  /** One sentence with the measured figure. */
  finding: string;
  /** One thing to try. */
  tip: string;
}

export function describeInsight(
  insight: Insight,
  { translate, formatNumber, formatRatio, formatSpeedGap }: Localization,
): InsightDescription {
  function formatPercent(ratio: number, fractionDigitCount = 0): string {
    return formatNumber(ratio * 100, fractionDigitCount);
  }

  switch (insight.kind) {
    case 'fade':
      return {
        glyph: TrendingDown,
        title: translate('insights.fade.title'),
        finding: translate('insights.fade.finding', {
          percent: formatPercent(insight.dropRatio),
          count: insight.swingCount,
        }),
        tip: translate(`insights.fade.${insight.hasUnknownStrokes ? 'unknownStrokesTip' : 'tip'}`),
      };
    case 'slowStart':
      return {
        glyph: Flame,
        title: translate('insights.slowStart.title'),
        finding: translate('insights.slowStart.finding', {
          percent: formatPercent(insight.deficitRatio),
          count: insight.swingCount,
        }),
        tip: translate('insights.slowStart.tip'),
      };
    case 'gap': {
      const { slowerGroup, deficitRatio } = insight;
      const topic =
        slowerGroup === 'usualSide' || slowerGroup === 'otherSide' ? 'sides' : 'strokes';
      return {
        glyph: Scale,
        title: translate(`insights.gap.${topic}Title`),
        finding: translate(`insights.gap.${slowerGroup}`, { percent: formatPercent(deficitRatio) }),
        tip: translate(`insights.gap.${topic}Tip`),
      };
    }
    case 'speedSource':
      return {
        glyph: Lightbulb,
        title: translate(`insights.${insight.source}.title`),
        finding: translate(`insights.${insight.source}.finding`, {
          speed: formatSpeedGap(insight.fastestKmh, insight.slowestKmh).text,
        }),
        tip: translate(`insights.${insight.source}.tip`),
      };
    case 'consistency': {
      const change = insight.spreadRatio < insight.usualSpreadRatio ? 'steadier' : 'uneven';
      return {
        glyph: Crosshair,
        title: translate(`insights.consistency.${change}Title`),
        finding: translate('insights.consistency.finding', {
          percent: formatPercent(insight.spreadRatio, 1),
          usualPercent: formatPercent(insight.usualSpreadRatio, 1),
        }),
        tip: translate(`insights.consistency.${change}Tip`),
      };
    }
    case 'tempo': {
      const change = insight.tempoRatio < insight.usualTempoRatio ? 'quicker' : 'slower';
      return {
        glyph: Metronome,
        title: translate(`insights.tempo.${change}Title`),
        finding: translate('insights.tempo.finding', {
          tempo: formatRatio(insight.tempoRatio).text,
          usualTempo: formatRatio(insight.usualTempoRatio).text,
        }),
        tip: translate(`insights.tempo.${change}Tip`),
      };
    }
  }
}
