import {spawnSync, type SpawnSyncOptions} from 'node:child_process';

import type {Environment} from './environment';

/** Runs the command that follows it in the server's directory and virtual environment. */
export const POETRY_RUN = ['poetry', '-C', 'server', 'run'];

interface CommandOptions {
  acceptedStatuses?: number[];
  stdio?: SpawnSyncOptions['stdio'];
}

/** Returns the standard output if it is piped. A failed command ends this process too. */
export function runCommand(
  [executable, ...commandArguments]: string[],
  {variables}: Environment,
  {acceptedStatuses = [0], stdio = 'inherit'}: CommandOptions = {},
): string {
  const {status, stdout} = spawnSync(executable, commandArguments, {env: variables, stdio});
  if (status === null || !acceptedStatuses.includes(status)) {
    process.exit(status ?? 1);
  }
  return String(stdout ?? '').trim();
}
