import { range } from 'es-toolkit/math/range';
import { ProgressBar } from './ProgressBar.js';
import { Column, Row } from './Stack.js';

const MAX_SEGMENT_COUNT = 10;

/** `doneCount` of `totalCount` as one segment for each unit, or as one bar if they are many. */
export function UnitProgress({ doneCount, totalCount, ...barProps }) {
  const fractions =
    totalCount > MAX_SEGMENT_COUNT
      ? [doneCount / totalCount]
      : range(totalCount).map((index) => Number(index < doneCount));

  return (
    <Row gap="xs">
      {fractions.map((fraction, index) => (
        <Column key={index} isFlexible>
          <ProgressBar fraction={fraction} {...barProps} />
        </Column>
      ))}
    </Row>
  );
}
