import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { useSportOptions } from '@/hooks/useSportOptions';
import type { SportId } from '@/logic/models/sport';
import { TEXT_VARIANTS } from '@/theme/typography';

import { GripIllustration } from './GripIllustration';
import { AppText } from '../ui/AppText';
import { IllustrationFrame } from '../ui/IllustrationFrame';
import { SportFilter } from '../ui/inputs/SportFilter';

interface GripGuideProps {
  sportId: SportId;
  onSelectSport: (sportId: SportId) => void;
  minIllustrationHeight: number;
}

/** A choice of sport, with the drawing and the description of its grip. */
export function GripGuide({
  sportId,
  onSelectSport,
  minIllustrationHeight,
}: GripGuideProps): ReactNode {
  const { translate } = useLocalization();
  const sportOptions = useSportOptions();

  return (
    <>
      <SportFilter
        options={sportOptions}
        selectedValue={sportId}
        onSelect={onSelectSport}
        hasAllNames
      />
      <IllustrationFrame minHeight={minIllustrationHeight}>
        <GripIllustration sportId={sportId} />
      </IllustrationFrame>
      <AppText color="textSecondary" align="center" style={styles.description}>
        {translate(`help.grip.${sportId}`)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // Reserves two lines, so that a short description does not resize the drawing.
  description: { minHeight: 2 * TEXT_VARIANTS.body.lineHeight },
});
