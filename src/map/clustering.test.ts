import * as fc from 'fast-check';

import {getResolution, projectCoordinate} from './camera/projection';
import {canExpandCluster, clusterPoints, getClusterZoom, getExpansionCamera} from './clustering';

const ZOOM = 13;
const RESOLUTION = getResolution(ZOOM);
// A corner of the clustering grid in Seoul, in screen points at ZOOM.
const ORIGIN = {x: 1_788_960, y: 812_520};

/** Returns points at the given screen offsets from ORIGIN. Each has its index as its ID. */
function buildPoints(...offsets: [number, number][]) {
  return offsets.map(([x, y], id) => ({
    id,
    weight: 1,
    x: (ORIGIN.x + x) * RESOLUTION,
    y: (ORIGIN.y + y) * RESOLUTION,
  }));
}

function listMemberIds(points: ReturnType<typeof buildPoints>, zoom = ZOOM) {
  return clusterPoints(points, zoom)
    .map(({members}) => members.map(({id}) => id).sort((first, second) => first - second))
    .sort((first, second) => first[0] - second[0]);
}

function generatePoints(maxOffset: number) {
  const offset = fc.noBias(fc.integer({min: 0, max: maxOffset}));
  return fc
    .array(fc.tuple(offset, offset), {minLength: 1, maxLength: 200, size: 'max'})
    .map(offsets => buildPoints(...offsets));
}

function measureAxisDistance(first: {x: number; y: number}, second: {x: number; y: number}) {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) / RESOLUTION;
}

describe('clusterPoints', () => {
  it('keeps points 60 screen points apart separate', () => {
    expect(listMemberIds(buildPoints([10, 10], [70, 10]))).toEqual([[0], [1]]);
  });

  it('groups close points on both sides of a grid line', () => {
    expect(listMemberIds(buildPoints([58, 10], [62, 10]))).toEqual([[0, 1]]);
  });

  it('separates a group at a higher zoom', () => {
    expect(listMemberIds(buildPoints([10, 10], [50, 10]), ZOOM + 1)).toEqual([[0], [1]]);
  });

  it('leaves a lone point at its own position', () => {
    const [point] = buildPoints([17, 43]);

    expect(clusterPoints([point], ZOOM)).toEqual([{x: point.x, y: point.y, members: [point]}]);
  });

  it('places a cluster at its heavier cell', () => {
    const [light, heavy] = buildPoints([30, 10], [70, 10]);

    const [cluster] = clusterPoints([light, {...heavy, weight: 8}], ZOOM);

    expect(cluster.x).toBe(heavy.x);
  });

  it('puts every point in exactly one cluster', () => {
    fc.assert(
      fc.property(generatePoints(600), points => {
        const ids = listMemberIds(points).flat();

        expect(ids.sort((first, second) => first - second)).toEqual(points.map(({id}) => id));
      }),
    );
  });

  it('never places two clusters within 60 screen points', () => {
    fc.assert(
      fc.property(generatePoints(600), points => {
        const clusters = clusterPoints(points, ZOOM);

        const distances = clusters.flatMap((cluster, index) =>
          clusters.slice(index + 1).map(other => measureAxisDistance(cluster, other)),
        );
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(60);
      }),
    );
  });

  it('does not depend on the order of the points', () => {
    fc.assert(
      fc.property(generatePoints(600), points => {
        expect(listMemberIds([...points].reverse())).toEqual(listMemberIds(points));
      }),
    );
  });

  it('keeps a cluster when the points more than 420 screen points away are removed', () => {
    fc.assert(
      fc.property(generatePoints(900), points => {
        const nearPoints = points.filter(point => measureAxisDistance(point, points[0]) <= 420);

        expect(listMemberIds(nearPoints)[0]).toEqual(listMemberIds(points)[0]);
      }),
    );
  });
});

describe('getClusterZoom', () => {
  it.each([
    [12.49, 12],
    [12.5, 12.5],
    [11.99, 11.5],
    [13.999999999999998, 14],
  ])('rounds zoom %d to %d', (zoom, expected) => {
    expect(getClusterZoom(zoom)).toBe(expected);
  });
});

describe('getExpansionCamera', () => {
  const members = buildPoints([0, 0], [2, 0], [40, 20]);

  it('centers on the bounding box of the members', () => {
    const center = projectCoordinate(getExpansionCamera(members, ZOOM));

    expect(measureAxisDistance(center, buildPoints([20, 10])[0])).toBeCloseTo(0);
  });

  it('zooms until the members span more than 180 screen points', () => {
    expect(getExpansionCamera(members, ZOOM).zoom).toBe(15.5);
  });

  it('stops at maxZoom for a single member', () => {
    expect(getExpansionCamera(buildPoints([0, 0]), 7, 12).zoom).toBe(12);
  });

  it('splits every cluster that can expand', () => {
    fc.assert(
      fc.property(generatePoints(200), points => {
        const [cluster] = clusterPoints(points, ZOOM);
        fc.pre(canExpandCluster(cluster.members, ZOOM));

        const {zoom} = getExpansionCamera(cluster.members, ZOOM);

        expect(clusterPoints(cluster.members, zoom).length).toBeGreaterThan(1);
      }),
    );
  });
});

describe('canExpandCluster', () => {
  it('is false for members at one point', () => {
    expect(canExpandCluster(buildPoints([5, 5], [5, 5]), ZOOM)).toBe(false);
  });

  it('is false at the highest zoom', () => {
    expect(canExpandCluster(buildPoints([5, 5], [10, 5]), 17)).toBe(false);
  });
});
