import Share from 'lucide-react-native/icons/share';
import { Children, useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';

import { ShareCardPreview } from './ShareCardPreview';
import { ShareControls } from './ShareControls';
import { HeaderAction } from '../ui/screen/HeaderAction';
import { Sheet } from '../ui/screen/Sheet';
import { useSheet } from '../ui/screen/useSheet';

interface ShareButtonProps {
  label: string;
  /** Controls that change the card, shown above its preview. */
  options?: ReactNode;
  /** One card for each image. */
  children: ReactNode;
}

/** A header action that opens a preview of `children`, and shares each as an image. */
export function ShareButton({ label, options, children }: ShareButtonProps): ReactNode {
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
      <HeaderAction isPrimary glyph={Share} accessibilityLabel={label} onPress={openFirstCard} />
      <Sheet title={title} {...sheetProps}>
        {options}
        <ShareCardPreview ref={previewRef}>{cards[cardIndex]}</ShareCardPreview>
        <ShareControls
          previewRef={previewRef}
          cardIndex={cardIndex}
          cardCount={cards.length}
          onCardIndexChange={setCardIndex}
          onShared={closeAfterLastCard}
        />
      </Sheet>
    </>
  );
}
