import type { Device } from './Device';
import { waitUntilStable } from './waitUntilStable';

const POINTER_X = 160;
const WHEEL_POINTER_Y = 400;
const DRAG_STEP_COUNT = 15;

export async function dragVertically(
  { app, cdpSession }: Device,
  startY: number,
  endY: number
) {
  for (let stepIndex = 0; stepIndex <= DRAG_STEP_COUNT; stepIndex += 1) {
    const y = startY + ((endY - startY) * stepIndex) / DRAG_STEP_COUNT;
    await cdpSession.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: POINTER_X, y }],
    });
  }
  await cdpSession.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await waitUntilStable(app);
}

export async function scrollWheel({ app, page }: Device, deltaY: number) {
  await page.mouse.move(POINTER_X, WHEEL_POINTER_Y);
  await page.mouse.wheel(0, deltaY);
  await waitUntilStable(app);
}
