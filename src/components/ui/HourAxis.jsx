import { Row } from './Row';
import { Text } from './Text';

// The outer cells are half as wide, which centres each inner label on its hour.
const CELLS = [
  { label: '00', align: 'left', flex: 1 },
  { label: '06', align: 'center', flex: 2 },
  { label: '12', align: 'center', flex: 2 },
  { label: '18', align: 'center', flex: 2 },
  { label: '24', align: 'right', flex: 1 },
];

/** The hour labels below a 24-hour graphic of the same width. */
export function HourAxis({ style }) {
  return (
    <Row aria-hidden gap={0} style={style}>
      {CELLS.map(({ label, align, flex }) => (
        <Text key={label} variant="axis" color="textSecondary" align={align} style={{ flex }}>
          {label}
        </Text>
      ))}
    </Row>
  );
}
