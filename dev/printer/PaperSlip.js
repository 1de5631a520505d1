import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { PAPER_WIDTH_DOTS } from '../../src/services/printing/layout';
import { buildPathData } from '../../src/services/printing/renderHtml';
import { countColumns } from '../../src/services/printing/textColumns';
import { typography } from '../../src/styles/typography';

const SIDE_MARGIN_DOTS = 36;
const ROLL_WIDTH_DOTS = PAPER_WIDTH_DOTS + 2 * SIDE_MARGIN_DOTS;
const COLUMN_WIDTH_DOTS = 12;
const FONT_HEIGHT_DOTS = 24;
const BASELINE_DOTS = 21;
// Narrows a proportional Latin glyph to the printer's 12-dot cell.
const ASCII_GLYPH_SCALE = 0.82;

/** Draws one slip from `interpretEscPos`. */
export function PaperSlip({ slip }) {
  return (
    <Svg
      role="img"
      aria-label={slip.lines.map((line) => line.text).join(' ')}
      viewBox={`0 0 ${ROLL_WIDTH_DOTS} ${slip.height}`}
      style={{ width: '100%', aspectRatio: ROLL_WIDTH_DOTS / slip.height }}
    >
      <Rect width={ROLL_WIDTH_DOTS} height={slip.height} fill="white" />
      {slip.lines.map((line) => (
        <TextLine key={line.top} line={line} />
      ))}
      {slip.rasters.map(({ top, dots }) => (
        <Path
          key={top}
          transform={`translate(${SIDE_MARGIN_DOTS} ${top})`}
          d={buildPathData(dots)}
        />
      ))}
    </Svg>
  );
}

function TextLine({ line: { text, top, isCentered, isBold, scaleX, scaleY } }) {
  const characters = [...text];
  const lineWidth = countColumns(text) * COLUMN_WIDTH_DOTS * scaleX;
  const left = SIDE_MARGIN_DOTS + (isCentered ? (PAPER_WIDTH_DOTS - lineWidth) / 2 : 0);

  function getCellTransform(index) {
    const cellColumnCount = countColumns(characters[index]);
    const centerColumn = countColumns(characters.slice(0, index).join('')) + cellColumnCount / 2;
    const glyphScale = cellColumnCount === 1 ? ASCII_GLYPH_SCALE : 1;
    return `translate(${centerColumn * COLUMN_WIDTH_DOTS} ${BASELINE_DOTS}) scale(${glyphScale} 1)`;
  }

  return (
    <G transform={`translate(${left} ${top}) scale(${scaleX} ${scaleY})`}>
      {characters.map((character, index) => (
        <Text
          key={index}
          transform={getCellTransform(index)}
          textAnchor="middle"
          fontSize={FONT_HEIGHT_DOTS}
          fontFamily={typography[isBold ? 'bodyStrong' : 'body'].fontFamily}
        >
          {character}
        </Text>
      ))}
    </G>
  );
}
