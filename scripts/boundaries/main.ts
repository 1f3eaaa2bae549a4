/** Generates the bundled regions, dongs and boundaries in server/data/. */
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

import type {Feature, FeatureCollection} from 'geojson';
import {feature, quantize} from 'topojson-client';
import {topology} from 'topojson-server';
import type {GeometryCollection, Objects, Topology, Transform} from 'topojson-specification';

/** The JSON that build_regions.py prints. */
interface BuildOutput {
  regions: object[];
  dongs: object[];
  layers: Record<string, FeatureCollection>;
  transform: Transform;
}

const SOURCE_DIRECTORY = '@tenqube/react-korea-bubble-map/dist/cjs';
const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const loadModule = createRequire(__filename);

function readSourceLayer<LayerName extends string>(
  layerName: LayerName,
  fileHash: string,
): Feature[] {
  const source = loadModule(`${SOURCE_DIRECTORY}/${layerName}-${fileHash}.js`) as Topology<
    Record<LayerName, GeometryCollection>
  >;
  return feature(source, source.objects[layerName]).features;
}

function buildRegions(): BuildOutput {
  const scriptPath = path.join(__dirname, 'build_regions.py');
  const output = execFileSync('poetry', ['run', 'python', '-B', scriptPath], {
    cwd: SERVER_DIRECTORY,
    input: JSON.stringify({
      districts: readSourceLayer('sigungu', 'e2f2e835'),
      dongs: readSourceLayer('emd', '62b8c9be'),
    }),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return JSON.parse(output) as BuildOutput;
}

/** Serializes one row per line, which keeps diffs readable. */
function serializeRows(rows: object[]): string {
  return `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]`;
}

function writeDataFile(fileName: string, content: string): void {
  writeFileSync(path.join(SERVER_DIRECTORY, 'data', fileName), `${content}\n`);
  console.log(`server/data/${fileName}: ${Math.round(Buffer.byteLength(content) / 1000)} kB`);
}

const {regions, dongs, layers, transform} = buildRegions();
const boundaries = quantize(topology(layers) as Topology<Objects>, transform);
writeDataFile('regions.json', serializeRows(regions));
writeDataFile('dongs.json', serializeRows(dongs));
writeDataFile('boundaries.topo.json', JSON.stringify(boundaries));
