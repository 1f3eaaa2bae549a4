// Fails if server/openapi.json or the types generated from it are stale. Changes no file.
import {execSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

const GENERATOR_BY_PATH = {
  'server/openapi.json': 'poetry -C server run python -m app.openapi',
  'src/api/schema.ts': 'openapi-typescript server/openapi.json',
};

for (const [filePath, command] of Object.entries(GENERATOR_BY_PATH)) {
  if (execSync(command, {encoding: 'utf8'}) !== readFileSync(filePath, 'utf8')) {
    console.error(`${filePath} is stale: run npm run generate:api`);
    process.exitCode = 1;
  }
}
