import path from 'node:path';

// The end-to-end tests run beside a development session, on ports and a database of their own.
const TEST_PORT_OFFSET = 10;
const LOOPBACK_HOST = '127.0.0.1';

export interface Environment {
  isTest: boolean;
  dataDirectory: string | undefined;
  /** The address on which the API and Metro listen for a phone. */
  phoneHost: string;
  ports: Record<'api' | 'backOffice' | 'smtp' | 'preview' | 'metro', number>;
  /** Passed to every child process. */
  variables: NodeJS.ProcessEnv;
}

export function formatLocalUrl(port: number, host = LOOPBACK_HOST): string {
  return `http://${host}:${port}`;
}

export function createEnvironment(isTest: boolean): Environment {
  const {
    DATA_DIRECTORY,
    DATABASE_URL,
    DEV_HOST: phoneHost = LOOPBACK_HOST,
    PORT_OFFSET,
  } = process.env;
  const dataDirectory = DATA_DIRECTORY && !isTest ? path.resolve(DATA_DIRECTORY) : undefined;
  const dataSet = dataDirectory ? 'real' : 'sample';

  const offset = Number(PORT_OFFSET ?? 0) + (isTest ? TEST_PORT_OFFSET : 0);
  const ports = {
    api: 8000 + offset,
    backOffice: 8001 + offset,
    smtp: 8025 + offset,
    preview: 8080 + offset,
    metro: 8081 + offset,
  };

  const databaseUrl = new URL(DATABASE_URL ?? 'postgresql://127.0.0.1/dongne');
  databaseUrl.pathname += `_${isTest ? 'e2e' : dataSet}`;

  return {
    isTest,
    dataDirectory,
    phoneHost,
    ports,
    variables: {
      ...process.env,
      API_PORT: String(ports.api),
      API_URL: formatLocalUrl(ports.api, phoneHost),
      DATA_DIRECTORY: dataDirectory ?? '',
      DATA_SET: dataSet,
      DATABASE_URL: databaseUrl.href,
      PREVIEW_PORT: String(ports.preview),
      TILE_SET: dataDirectory ? 'streets' : 'boundary',
    },
  };
}
