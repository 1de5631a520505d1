import { Children, Fragment } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. Use `List` when the row count is unbounded. */
export function ListCard({ children }) {
  return (
    <Card padded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
