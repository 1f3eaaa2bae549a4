import type {Page} from '@playwright/test';

import type {Point} from '@/map/geometry';
import type {Camera} from '@/map/types';

import {HOLD_DURATION_MS} from './phone';

/** Makes every later launch open the map at `camera`, with either data set. */
export async function setInitialCamera(page: Page, camera: Camera): Promise<void> {
  await page.addInitScript(
    entry =>
      ['sample', 'real'].forEach(dataSet =>
        localStorage.setItem(`${dataSet}/user/lastCamera`, entry),
      ),
    JSON.stringify({version: 1, value: camera}),
  );
}

export async function getMapCenter(page: Page): Promise<Point> {
  const box = await page.getByTestId('map').boundingBox();
  if (!box) {
    throw new Error('The element with testID "map" must be visible');
  }
  return {x: box.x + box.width / 2, y: box.y + box.height / 2};
}

/**
 * Touches the map for `frameCount` animation frames. `getOffsets` returns each finger's offset
 * from the map's center for a `progress` from 0 to 1.
 */
export async function performGesture(
  page: Page,
  frameCount: number,
  getOffsets: (progress: number) => Point[],
): Promise<void> {
  const center = await getMapCenter(page);
  const session = await page.context().newCDPSession(page);
  for (let frameIndex = 0; frameIndex <= frameCount; frameIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: frameIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getOffsets(frameIndex / frameCount).map(({x, y}) => ({
        x: center.x + x,
        y: center.y + y,
      })),
    });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await session.detach();
}

/** Returns a list that receives the URL of each later request for records. */
export function recordDataRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on('request', request => {
    if (request.method() === 'GET' && request.url().includes('/api/')) {
      urls.push(request.url());
    }
  });
  return urls;
}
