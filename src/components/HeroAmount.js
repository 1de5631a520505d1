import { formatNumber } from '../utils/formatNumber';
import { Column } from './Column';
import { Row } from './Row';
import { Text } from './Text';

// Longer figures overflow a card on a 320-point screen at the hero size.
const MAX_HERO_LENGTH = 9;

/** A screen's one main amount. It is already large, so it ignores the system font scale. */
export function HeroAmount({ amount, label, caption, align = 'left' }) {
  const figure = formatNumber(amount);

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
        <Text
          variant={figure.length > MAX_HERO_LENGTH ? 'figureDisplay' : 'figureHero'}
          allowFontScaling={false}
        >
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
