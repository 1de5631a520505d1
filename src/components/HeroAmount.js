import { formatNumber } from '../utils/formatNumber';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

// The most characters that fit a card on a 320-point screen at each size.
const FIGURE_SIZES = [
  { maxLength: 9, variant: 'figureHero' },
  { maxLength: 15, variant: 'figureDisplay' },
  { maxLength: Infinity, variant: 'figure' },
];

/** A screen's one main amount. It is already large, so it ignores the system font scale. */
export function HeroAmount({ amount, label, caption, align = 'left' }) {
  const figure = formatNumber(amount);
  const { variant } = FIGURE_SIZES.find((size) => figure.length <= size.maxLength);

  return (
    <Column gap="none">
      {Boolean(label) && (
        <Text variant="small" color="textSecondary" align={align}>
          {label}
        </Text>
      )}
      <Row
        accessible
        gap="xs"
        align="baseline"
        justify={align === 'center' ? 'center' : 'flex-start'}
      >
        <Text variant="figureLarge" color="textSecondary" allowFontScaling={false}>
          NT$
        </Text>
        <Text variant={variant} allowFontScaling={false}>
          {figure}
        </Text>
      </Row>
      {Boolean(caption) && (
        <Text variant="small" color="textSecondary" align={align}>
          {caption}
        </Text>
      )}
    </Column>
  );
}
