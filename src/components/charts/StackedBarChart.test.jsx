import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildTicks } from './chartScale';
import { StackedBarChart } from './StackedBarChart';

jest.mock('@/hooks/useFormat', () => ({ useFormat: () => ({ formatCompactNumber: String }) }));

const PLOT = { width: 200, height: 100 };

const buildBar = (key, values, overrides) => ({ key, accessibilityLabel: key, values, ...overrides });
const queryShapes = (name) => screen.queryAllByTestId(`chart-${name}`, { includeHiddenElements: true });

function renderChart(bars, props) {
  render(<StackedBarChart bars={bars} colors={['offpeak', 'peak']} height={PLOT.height} {...props} />);
  fireEvent(screen.getByTestId('chart-plot'), 'layout', { nativeEvent: { layout: PLOT } });
}

test.each([
  [0, [0, 1]],
  [0.25, [0, 0.1, 0.2, 0.3]],
  [27.4, [0, 10, 20, 30]],
  [800, [0, 200, 400, 600, 800]],
])('a maximum of %d in at most 4 steps gives the ticks %j', (maxValue, expected) => {
  expect(buildTicks(maxValue, 4)).toEqual(expected);
});

test("the library's plot coincides with the grid and the touch targets", () => {
  renderChart([buildBar('gap', null)]);

  const { x, y, width, height } = queryShapes('gap')[0].props;
  const { left, top } = queryShapes('bars')[0].props.style;
  expect(left + x + width / 2).toBeCloseTo(PLOT.width / 2);
  expect(top + y + height).toBeCloseTo(PLOT.height);
  expect(height).toBeCloseTo(16);
});

test('rounds only the top segment of a bar', () => {
  renderChart([buildBar('stacked', [1, 1])]);

  const radii = queryShapes('segment').map(({ props }) => Number(props.d.match(/a(\d+)/)[1]));
  expect(radii).toEqual([0, 7]);
});

test('draws a zero as a thin line, not as a gap', () => {
  renderChart([buildBar('zero', [0, 0])]);

  expect(queryShapes('zero')).toHaveLength(1);
  expect(queryShapes('gap')).toHaveLength(0);
});

test('leaves a future bar empty and unselectable', () => {
  renderChart([buildBar('future', null, { isFuture: true })], { onSelect: jest.fn() });

  expect(queryShapes('gap')).toHaveLength(0);
  expect(screen.queryByRole('button')).toBeNull();
});

test('a press on the selected bar clears the selection', () => {
  const onSelect = jest.fn();
  renderChart([buildBar('Monday', [1, 2])], { selectedKey: 'Monday', onSelect });

  fireEvent.press(screen.getByRole('button', { name: 'Monday', selected: true }));

  expect(onSelect).toHaveBeenCalledWith(null);
});
