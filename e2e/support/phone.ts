import type {Locator, Page} from '@playwright/test';

import {DEVICE_STATE_KEY, type DeviceState} from '../../dev/standIns/deviceState';

/** A pause before the fingers lift, so that the gesture has no inertia. */
export const HOLD_DURATION_MS = 400;
const SWIPE_STEP_COUNT = 12;

/** Changes the simulated phone. The state survives a reload, which simulates a restart. */
export async function updateDevice(page: Page, changes: Partial<DeviceState>): Promise<void> {
  await page.evaluate(
    ([key, values]) => {
      localStorage.setItem(
        key,
        JSON.stringify({...JSON.parse(localStorage.getItem(key) ?? '{}'), ...values}),
      );
      window.dispatchEvent(new StorageEvent('storage'));
    },
    [DEVICE_STATE_KEY, changes] as const,
  );
}

/** Starts the app at the deep link `path`, in English unless `device` says otherwise. */
export async function launchApp(
  page: Page,
  path = '/',
  device: Partial<DeviceState> = {},
): Promise<void> {
  // A static page of the same origin gives access to localStorage before the app starts.
  await page.goto('/notices/');
  await updateDevice(page, {language: 'en', ...device});
  await page.goto(path);
}

/** Drags one finger from the center of `target` by `offset` points. */
export async function swipeElement(target: Locator, offset: {x: number; y: number}): Promise<void> {
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`target must be visible, got ${target}`);
  }
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= SWIPE_STEP_COUNT; step++) {
    const progress = step / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {
          x: box.x + box.width / 2 + offset.x * progress,
          y: box.y + box.height / 2 + offset.y * progress,
        },
      ],
    });
  }
  await target.page().waitForTimeout(HOLD_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});
  await session.detach();
}
