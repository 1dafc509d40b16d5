import type { Page } from '@playwright/test';

export interface Position {
  x: number;
  y: number;
}

/** Puts a finger on the screen. The browser treats it as a real touch, so it can also scroll. */
export async function startTouch(page: Page, start: Position) {
  const session = await page.context().newCDPSession(page);
  let current = start;
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  return {
    async moveTo(end: Position, stepCount = 10) {
      const from = current;
      for (let step = 1; step <= stepCount; step += 1) {
        current = {
          x: from.x + ((end.x - from.x) * step) / stepCount,
          y: from.y + ((end.y - from.y) * step) / stepCount,
        };
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [current] });
      }
    },
    release: () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }),
  };
}
