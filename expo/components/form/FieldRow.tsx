import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from '@/design-system/Layout';

const MIN_FIELD_WIDTH = 88;

/** Fields of equal width side by side. They wrap on a narrow screen or at a large font size. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fields = Children.toArray(children).filter(isValidElement);
  const fieldStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <Row gap="md" align="flex-start" canWrap>
      {fields.map((field) => (
        <Column key={field.key} style={fieldStyle}>
          {field}
        </Column>
      ))}
    </Row>
  );
}
