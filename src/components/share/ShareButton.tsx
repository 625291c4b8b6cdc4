import Share from 'lucide-react-native/icons/share';
import { Children, useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';

import { ShareCardPreview } from './ShareCardPreview';
import { ShareControls } from './ShareControls';
import { Button } from '../ui/Button';
import { HeaderAction } from '../ui/screen/HeaderAction';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

interface ShareButtonProps {
  label: string;
  /** An icon in a screen's header, or a screen's main button. */
  variant?: 'header' | 'footer';
  /** Controls that change the card, shown above its preview. */
  options?: ReactNode;
  /** One card for each image. */
  children: ReactNode;
}

/** A button that opens a preview of `children`, and shares each as an image. */
export function ShareButton({
  label,
  variant = 'header',
  options,
  children,
}: ShareButtonProps): ReactNode {
  const { translate } = useLocalization();
  const { sheetProps, openSheet, closeSheet } = useSheet();
  const previewRef = useRef<View>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const cards = Children.toArray(children);
  const title =
    cards.length > 1
      ? translate('share.imageNumber', { number: cardIndex + 1, total: cards.length })
      : translate('share.preview');

  function openFirstCard(): void {
    setCardIndex(0);
    openSheet();
  }

  function closeAfterLastCard(): void {
    if (cardIndex === cards.length - 1) closeSheet();
  }

  return (
    <>
      {variant === 'header' ? (
        <HeaderAction isPrimary glyph={Share} accessibilityLabel={label} onPress={openFirstCard} />
      ) : (
        <Button glyph={Share} label={label} onPress={openFirstCard} />
      )}
      <Sheet
        title={title}
        footer={
          <ShareControls
            previewRef={previewRef}
            cardIndex={cardIndex}
            cardCount={cards.length}
            onCardIndexChange={setCardIndex}
            onShared={closeAfterLastCard}
          />
        }
        {...sheetProps}
      >
        {options}
        <ShareCardPreview ref={previewRef}>{cards[cardIndex]}</ShareCardPreview>
      </Sheet>
    </>
  );
}
