import { fireEvent, render, screen } from '@testing-library/react-native';
import { Sparkline } from '../../../src/components/charts/Sparkline';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';
import { createChart } from './createChart';

async function listGradientPaths(values: number[]) {
  await render(
    <ThemeProvider appearance="dark">
      <Sparkline chart={createChart(values)} height={50} />
    </ThemeProvider>,
  );
  const [plot] = screen.container.queryAll(element => element.props['aria-hidden'] && element.props.onLayout);
  await fireEvent(plot!, 'layout', { nativeEvent: { layout: { width: 200, height: 50 } } });
  return screen.container.queryAll(element => element.type === 'RNSVGPath' && element.props.fill?.brushRef);
}

test('a line has a gradient below it', async () => {
  expect(await listGradientPaths([1, 2])).toHaveLength(1);
});

test('a single value has no gradient', async () => {
  expect(await listGradientPaths([1])).toHaveLength(0);
});
