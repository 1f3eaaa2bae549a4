import {readFileSync} from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';

import {type Environment, formatLocalUrl} from '../runner/environment';

const settings = parseEnv(readFileSync(path.join(__dirname, 'settings.env'), 'utf8')) as Record<
  string,
  string
>;

export const TEST_EDITOR = {
  name: settings.TEST_EDITOR_NAME,
  password: settings.TEST_EDITOR_PASSWORD,
};

export function createBackOfficeVariables(ports: Environment['ports']): Record<string, string> {
  return {
    ...settings,
    BACKOFFICE_URL: formatLocalUrl(ports.backOffice),
    BACKOFFICE_UPLOAD_DIRECTORY: path.resolve('build/uploads'),
    MAIL_PORT: String(ports.smtp),
  };
}
