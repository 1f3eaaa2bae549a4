import {onlineManager} from '@tanstack/react-query';

export async function waitUntilOnline(): Promise<void> {
  if (onlineManager.isOnline()) {
    return;
  }
  await new Promise<void>(resolve => {
    const unsubscribe = onlineManager.subscribe(() => {
      unsubscribe();
      resolve();
    });
  });
}
