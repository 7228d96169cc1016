import { Children, isValidElement, type ComponentProps } from 'react';
import { Row, Stack } from '../primitives/Stack';
import { useIsSingleColumn } from '../theme/font-scale';

type ColumnsProps = Pick<ComponentProps<typeof Row>, 'align' | 'children' | 'gap' | 'paddingY'>;

/** A row of `flex` buttons, fields or figures. With large text, each takes a line of its own. */
export function Columns({ align, gap = 'sm', paddingY, children }: ColumnsProps) {
  if (!useIsSingleColumn()) {
    return (
      <Row align={align} gap={gap} paddingY={paddingY}>
        {children}
      </Row>
    );
  }
  return (
    <Stack gap={gap} paddingY={paddingY}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <Row key={child.key}>{child}</Row>
        ))}
    </Stack>
  );
}
