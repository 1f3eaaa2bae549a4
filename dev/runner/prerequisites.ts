import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {createServer} from 'node:net';
import path from 'node:path';

import {POETRY_RUN} from './commands';
import type {Environment} from './environment';

function canRun([executable, ...commandArguments]: string[]): boolean {
  return spawnSync(executable, commandArguments).status === 0;
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, '127.0.0.1', () => server.close(() => resolve(true)));
  });
}

/** Returns a one-line message about the first missing prerequisite, if there is one. */
export async function findMissingPrerequisite({
  dataDirectory,
  ports,
}: Environment): Promise<string | undefined> {
  if (!canRun([...POETRY_RUN, 'python', '-c', 'import psycopg'])) {
    return canRun(['poetry', '--version'])
      ? "The server's packages are required: run `poetry -C server install`."
      : 'Poetry 2 is required, and `poetry` is not on PATH.';
  }
  if (dataDirectory && !existsSync(path.join(dataDirectory, 'imports.json'))) {
    return `DATA_DIRECTORY must contain imports.json, got ${dataDirectory}.`;
  }
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) {
      return `Port ${port} is in use: stop its process, or set PORT_OFFSET.`;
    }
  }
  return undefined;
}
