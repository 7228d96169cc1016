import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Card } from '../primitives/Card';
import { Divider } from '../primitives/Divider';

/** A card of rows with a line between each two. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card gap="none" paddingY="xxs">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
