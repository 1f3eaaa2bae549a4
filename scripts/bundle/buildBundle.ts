import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface Bundle {
  /** Relative to the repository root. */
  sourcePaths: string[];
  bytecodeBytes: number;
}

/** Builds the release bundle of `platform` in `outputDirectory` and compiles it with hermesc. */
export function buildBundle(
  platform: string,
  outputDirectory: string,
  variables: NodeJS.ProcessEnv,
): Bundle {
  mkdirSync(outputDirectory, {recursive: true});
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const options = {env: variables, stdio: 'inherit'} as const;

  execFileSync(
    'npx',
    [
      ...['react-native', 'bundle', '--entry-file', 'index.js', '--platform', platform],
      ...['--dev', 'false', '--minify', 'false', '--assets-dest', outputDirectory],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
    ],
    options,
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-output-source-map', '-out', `${bundlePath}.hbc`, bundlePath],
    options,
  );

  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    sourcePaths: sourceMap.sources.map(source => path.relative('.', source)),
    bytecodeBytes: statSync(`${bundlePath}.hbc`).size,
  };
}
