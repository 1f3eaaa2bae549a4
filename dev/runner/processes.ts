import {concurrently} from 'concurrently';

import {createBackOfficeVariables, TEST_EDITOR} from '../backoffice/settings';
import {POETRY_RUN} from './commands';
import {type Environment, formatLocalUrl} from './environment';

/** Starts the servers, and resolves to whether they ended without a failure. */
export async function runServers({
  isTest,
  phoneHost,
  ports,
  variables,
}: Environment): Promise<boolean> {
  const uvicorn = `${POETRY_RUN.join(' ')} uvicorn${isTest ? '' : ' --reload --reload-dir app'}`;
  const commands = {
    api: `${uvicorn} app.main:app --host ${phoneHost} --port ${ports.api}`,
    backoffice: `${uvicorn} app.backoffice.main:app --port ${ports.backOffice} --no-access-log`,
    mail: `${POETRY_RUN.join(' ')} python ../dev/backoffice/mail_sink.py ${ports.smtp} ../build/mail`,
    preview: `webpack serve --config dev/preview/webpack.config.js --mode ${isTest ? 'production' : 'development'}`,
    ...(isTest
      ? {}
      : {metro: `react-native start --host ${phoneHost} --port ${ports.metro} --no-interactive`}),
  };

  console.log(`
  Preview      ${formatLocalUrl(ports.preview)}
  Back office  ${formatLocalUrl(ports.backOffice)}  (name: ${TEST_EDITOR.name}, password: ${TEST_EDITOR.password})
  API          ${formatLocalUrl(ports.api, phoneHost)}
  Metro        ${formatLocalUrl(ports.metro, phoneHost)}
`);

  const env = {...variables, ...createBackOfficeVariables(ports)};
  const {result} = concurrently(
    Object.entries(commands).map(([name, command]) => ({name, command, env})),
    {killOthersOn: ['failure'], prefixColors: 'auto'},
  );
  return result.then(
    () => true,
    () => false,
  );
}
