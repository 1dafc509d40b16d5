import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { InteractiveChart } from '../../src/components/charts/interactive/InteractiveChart';
import type { SeriesPoint } from '../../src/types/chart';

/** Gives the chart a phone's width, without which it draws nothing, and returns it. */
export async function layOutChart() {
  const chart = await screen.findByRole('img', { name: /^(Line|Bar) chart/ });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 358, height: 240 } } });
  return chart;
}

export async function renderChart(kind: 'line' | 'bar', points: SeriesPoint[]) {
  const commits = { count: 0 };
  const data = {
    kind,
    series: { xKind: 'number', points },
    format: { kind: 'number' },
    window: null,
    nowMs: 0,
  } as const;
  await render(
    <GestureHandlerRootView>
      <Profiler id="chart" onRender={() => (commits.count += 1)}>
        <InteractiveChart data={data} color="accent" summary="Line chart" headline={null} />
      </Profiler>
    </GestureHandlerRootView>,
  );
  return { chart: await layOutChart(), commits };
}

/** Reanimated applies a change of a shared value on a later frame. */
async function runFrames(action: () => void): Promise<void> {
  await act(async () => {
    action();
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Drags over a chart of 1,000 bars, and counts React's commits and the tooltip's distinct positions. */
export async function measureScrub(moveCount: number) {
  const { commits } = await renderChart(
    'bar',
    Array.from({ length: 1000 }, (_, x) => ({ x, y: x })),
  );
  const mountCommitCount = commits.count;
  const gesture = createGestureController('scrub-drag');
  const tooltipPositions = new Set<string>();

  await runFrames(() => {
    gesture.begin({ x: 0 });
    gesture.activate({ x: 0 });
  });
  for (let moveIndex = 1; moveIndex <= moveCount; moveIndex += 1) {
    await runFrames(() => gesture.update({ x: 10 + (280 * moveIndex) / moveCount }));
    tooltipPositions.add(JSON.stringify(screen.getByTestId('scrub-tooltip').props.jestAnimatedStyle.value));
  }
  await runFrames(() => gesture.end());

  return { commitCount: commits.count - mountCommitCount, tooltipPositionCount: tooltipPositions.size };
}
