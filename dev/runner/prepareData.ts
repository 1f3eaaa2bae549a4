import path from 'node:path';

import {POETRY_RUN, runCommand} from './commands';
import {type Environment, formatLocalUrl} from './environment';

const DATABASE_COMMAND = [...POETRY_RUN, 'python', '../dev/runner/database.py'];
const REJECTED_ROWS_STATUS = 1;

function loadRecords(environment: Environment): void {
  if (environment.dataDirectory) {
    const manifestPath = path.join(environment.dataDirectory, 'imports.json');
    runCommand(
      [...POETRY_RUN, 'dongne', 'import-manifest', manifestPath, '--publish'],
      environment,
      {
        acceptedStatuses: [0, REJECTED_ROWS_STATUS],
      },
    );
  } else {
    const noticeUrl = `${formatLocalUrl(environment.ports.preview)}/notices/`;
    runCommand(
      [...POETRY_RUN, 'python', '../dev/sample/load.py', '--notice-base-url', noticeUrl],
      environment,
    );
  }
}

/** Creates, migrates and loads the database, and builds the tiles. Finished steps are skipped. */
export function prepareData(environment: Environment, shouldReset: boolean): void {
  const databaseState = runCommand(
    [...DATABASE_COMMAND, 'create', shouldReset ? '--reset' : '--no-reset'],
    environment,
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  runCommand([...POETRY_RUN, 'dongne', 'migrate'], environment);
  if (databaseState !== 'loaded') {
    loadRecords(environment);
    runCommand([...DATABASE_COMMAND, 'mark-loaded'], environment);
  }
  runCommand(['npm', 'run', '--silent', 'build:tiles'], environment);
}
