import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { useColors } from '@/hooks/useTheme';
import { WORDMARK_STYLE } from '@/theme/typography';

import { BrandMark } from './BrandMark';
import { LEFT_TO_RIGHT_STYLE } from '../layoutStyles';
import { Row } from '../Row';

const APP_NAME = 'Velarc';
const MARK_SIZE = 26;

/** The mark with the app's name. */
export function Wordmark(): ReactNode {
  const { textPrimary } = useColors();

  return (
    <Row style={LEFT_TO_RIGHT_STYLE}>
      <BrandMark size={MARK_SIZE} />
      <Text allowFontScaling={false} style={[WORDMARK_STYLE, { color: textPrimary }]}>
        {APP_NAME}
      </Text>
    </Row>
  );
}
