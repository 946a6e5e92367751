import { Children } from 'react';
import { Column, Row } from './Stack.js';

/** Puts short fields side by side, at equal widths. */
export function FieldPair({ children }) {
  return (
    <Row gap="gutter" align="flex-start">
      {Children.map(children, (field) => field && <Column isFlexible>{field}</Column>)}
    </Row>
  );
}
