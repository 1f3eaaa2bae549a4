import {parseArgs} from 'node:util';

import {createEnvironment} from './environment';
import {prepareData} from './prepareData';
import {findMissingPrerequisite} from './prerequisites';
import {runServers} from './processes';

async function main(): Promise<void> {
  const {values: options} = parseArgs({
    options: {
      reset: {type: 'boolean', default: false},
      e2e: {type: 'boolean', default: false},
    },
  });
  const environment = createEnvironment(options.e2e);

  const missingPrerequisite = await findMissingPrerequisite(environment);
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  prepareData(environment, options.reset || options.e2e);
  process.exitCode = (await runServers(environment)) ? 0 : 1;
}

void main();
