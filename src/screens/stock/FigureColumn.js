import { Column } from '../../components/Column';
import { Text } from '../../components/Text';

/** The end of a list row: a `figure` above a `caption` or a badge in `children`. */
export function FigureColumn({ figure, color, caption, children }) {
  return (
    <Column gap="none" align="flex-end">
      <Text variant="figure" color={color}>
        {figure}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function getDifferenceColor(difference) {
  if (difference === 0) return 'textSecondary';
  return difference > 0 ? 'success' : 'error';
}
