import type {Line} from '@/domain/types';
import {formatNodeName} from '@/i18n/formatProject';

import type {LineNodeMarker, MapLine} from './types';

/** A section is dashed until its construction begins. */
export function createMapLine({id, geometry, sections}: Line, label?: string): MapLine {
  return {
    id,
    label,
    sections: sections.map(({stage}, index) => ({
      coordinates: geometry.coordinates[index].map(([lng, lat]) => ({lat, lng})),
      isDashed: stage === 'planned' || stage === 'confirmed',
    })),
  };
}

/**
 * Returns a marker for each station or interchange that has a location. Section endpoints come
 * first, because the earlier of two colliding markers is drawn.
 */
export function createLineNodeMarkers(line: Line): LineNodeMarker[] {
  const endpointNames = new Set(line.sections.flatMap(({from, to}) => [from, to]));
  const nodes = line.nodes.map((node, index) => ({...node, index}));
  const orderedNodes = [
    ...nodes.filter(({name}) => endpointNames.has(name)),
    ...nodes.filter(({name}) => !endpointNames.has(name)),
  ];
  return orderedNodes.flatMap(({name, kind, lat, lng, precision, index}) =>
    precision === 'unknown' || lat === null || lng === null
      ? []
      : {
          kind,
          id: `${line.id}-${index}`,
          lineId: line.id,
          coordinate: {lat, lng},
          precision,
          label: formatNodeName(name, kind),
        },
  );
}
