import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode, RefObject } from 'react';
import { StyleSheet, type View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { BUTTON_HEIGHT, RADIUS } from '@/theme/metrics';

import { useImageShare } from './useImageShare';
import { Button } from '../ui/Button';
import { useSurfaceStyles } from '../ui/cards/useSurfaceStyles';
import { Icon } from '../ui/Icon';
import { layoutStyles } from '../ui/layoutStyles';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

const IMAGE_SIZE = { widthPx: 1080, heightPx: 1350 };

interface StepButtonProps {
  step: 'previous' | 'next';
  isDisabled: boolean;
  onPress: () => void;
}

function StepButton({ step, isDisabled, onPress }: StepButtonProps): ReactNode {
  const { surface } = useSurfaceStyles();
  const { translate, direction } = useLocalization();
  const isRightward = (step === 'next') === (direction === 'ltr');

  return (
    <Touchable
      accessibilityLabel={translate(`share.${step}`)}
      disabled={isDisabled}
      onPress={onPress}
      style={[surface, layoutStyles.centered, styles.stepButton]}
    >
      <Icon glyph={isRightward ? ChevronRight : ChevronLeft} color="textPrimary" />
    </Touchable>
  );
}

interface ShareControlsProps {
  /** The `ref` of the `ShareCardPreview` that shows the card at `cardIndex`. */
  previewRef: RefObject<View | null>;
  cardIndex: number;
  cardCount: number;
  onCardIndexChange: (cardIndex: number) => void;
  onShared: () => void;
}

/** Shares the previewed card as an image. With several cards, it also steps through them. */
export function ShareControls({
  previewRef,
  cardIndex,
  cardCount,
  onCardIndexChange,
  onShared,
}: ShareControlsProps): ReactNode {
  const { translate } = useLocalization();
  const { isSharing, shareImage } = useImageShare();

  async function sharePreview(): Promise<void> {
    if (previewRef.current === null) return;
    if (await shareImage(previewRef.current, IMAGE_SIZE)) onShared();
  }

  // A step during the capture would put another card in the image.
  return (
    <Row>
      {cardCount > 1 && (
        <StepButton
          step="previous"
          isDisabled={isSharing || cardIndex === 0}
          onPress={() => onCardIndexChange(cardIndex - 1)}
        />
      )}
      <Button
        glyph={Share}
        label={translate('share.action')}
        isDisabled={isSharing}
        onPress={sharePreview}
        style={layoutStyles.fill}
      />
      {cardCount > 1 && (
        <StepButton
          step="next"
          isDisabled={isSharing || cardIndex === cardCount - 1}
          onPress={() => onCardIndexChange(cardIndex + 1)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  stepButton: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, borderRadius: RADIUS.full },
});
