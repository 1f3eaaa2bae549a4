import {v4 as createUuid, validate as isUuid} from 'uuid';

import type {KeyValueStorage} from '@/services/types';

const INSTALL_ID_KEY = 'installId';

/** Returns the stored InstallId. A cleared storage gets a new one. */
export function getInstallId(userStorage: KeyValueStorage): string {
  const storedId = userStorage.getItem(INSTALL_ID_KEY);
  if (storedId !== undefined && isUuid(storedId)) {
    return storedId;
  }
  const installId = createUuid();
  userStorage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}
