import {selectStreetFeatures, type SourceFeature} from './openMapTiles';
import {getStreetPaths, loadStationLabels, loadSubwayLines} from './streetInputs';
import {createRoadLabels, createVillageLabels} from './streetLabels';

const ADDRESS = {zoom: 14, x: 13971, y: 6348};

/** Returns a line that runs northwest for `span` tile widths on each axis. */
function createFeature(
  sourceLayer: string,
  properties: SourceFeature['properties'],
  span = 0.5,
): SourceFeature {
  return {
    sourceLayer,
    properties,
    isPolygon: false,
    loadParts: () => [
      [
        {x: span, y: span},
        {x: 0, y: 0},
      ],
    ],
  };
}

it('adds minor roads from zoom 12', () => {
  const features = [createFeature('transportation', {class: 'minor'})];

  const targets = [11, 12].map(zoom =>
    selectStreetFeatures(features, zoom).map(({target}) => target),
  );

  expect(targets).toEqual([[], [{layer: 'minorRoad'}]]);
});

it.each([{class: 'proposed'}, {class: 'construction'}, {class: 'rail', brunnel: 'tunnel'}])(
  'omits the transportation feature %j',
  properties => {
    expect(selectStreetFeatures([createFeature('transportation', properties)], 14)).toEqual([]);
  },
);

it.each(['name', 'name:ko', 'name:latin'])('reads a Korean name from %s', property => {
  const feature = createFeature('place', {name: 'Naru-ri', [property]: '나루리'});

  expect(createVillageLabels([feature], ADDRESS)).toMatchObject([{text: '나루리'}]);
});

it('keeps the name of a westbound road upright', () => {
  const road = createFeature('transportation_name', {class: 'primary', name: '예시로'});

  expect(createRoadLabels([road], ADDRESS)).toMatchObject([{text: '예시로', angle: 45}]);
});

it('gives no label to a road that is shorter than its name', () => {
  const road = createFeature('transportation_name', {class: 'primary', name: '예시로'}, 0.01);

  expect(createRoadLabels([road], ADDRESS)).toEqual([]);
});

it.each([loadStationLabels, loadSubwayLines])('%p treats a missing file as empty', loadFeatures => {
  expect(loadFeatures('missing/input.geojson')).toEqual([]);
});

it('names the missing archive of a data directory', () => {
  expect(() => getStreetPaths('missing')).toThrow(
    /DATA_DIRECTORY is 'missing'.*streets\.pmtiles does not exist/,
  );
});
