import type {TFunction} from 'i18next';

import {shortenProjectTitle} from '@/domain/mapLabels';
import {formatProjectState, formatProjectTitle} from '@/i18n/formatProject';
import {unprojectPoint} from '@/map/camera/projection';
import {clusterPoints, type PointCluster} from '@/map/clustering';
import {memoizeByIdentity} from '@/map/memoizeByIdentity';
import type {AreaCircle, ClusterMarker, ProjectMarker} from '@/map/types';

import {type ClusterMember, countMembersByType, sumCounts} from './clusterMembers';
import type {PinnedProject} from './viewportArea';

export interface ProjectOverlays {
  markers: (ProjectMarker | ClusterMarker)[];
  circles: AreaCircle[];
  membersByClusterId: Map<string, ClusterMember[]>;
}

function createPin(t: TFunction, project: PinnedProject): ProjectMarker {
  const {id, type, subtype, precision, lat, lng} = project;
  const title = shortenProjectTitle(project.title);
  return {
    kind: 'project',
    id,
    coordinate: {lat, lng},
    type,
    subtype,
    precision,
    label: project.isProvisionalName ? t('map.marker.provisional', {title}) : title,
    accessibilityLabel: [
      formatProjectTitle(t, project),
      t(`project.type.${type}`),
      formatProjectState(t, project),
      t(`project.precision.${precision}`),
    ].join(', '),
  };
}

// MapView neither measures nor renders a marker again while the marker keeps its identity.
const getPinFactory = memoizeByIdentity((t: TFunction) =>
  memoizeByIdentity((project: PinnedProject) => createPin(t, project)),
);

const getLabelsByCount = memoizeByIdentity<TFunction, Record<number, string>>(() => ({}));

/** Cached because a plural translation takes longer than everything else that a cluster needs. */
function getClusterLabel(t: TFunction, count: number): string {
  const labelsByCount = getLabelsByCount(t);
  labelsByCount[count] ??= t('map.marker.cluster', {count});
  return labelsByCount[count];
}

function createClusterMarker(t: TFunction, cluster: PointCluster<ClusterMember>): ClusterMarker {
  const counts = countMembersByType(cluster.members);
  return {
    kind: 'cluster',
    id: cluster.members[0].id,
    coordinate: unprojectPoint(cluster),
    counts,
    accessibilityLabel: getClusterLabel(t, sumCounts(counts)),
  };
}

function createAreaCircles({id, type, lat, lng, radiusM}: PinnedProject): AreaCircle[] {
  return radiusM === null ? [] : [{kind: 'area', id, type, center: {lat, lng}, radiusM}];
}

/** Projects geocoded to the same dong never split into pins, so their cluster gets the circle. */
function createSharedAreaCircles([first, ...others]: ClusterMember[]): AreaCircle[] {
  if (!('project' in first)) {
    return [];
  }
  const isShared = others.every(
    other =>
      other.x === first.x &&
      other.y === first.y &&
      'project' in other &&
      other.project.radiusM === first.project.radiusM,
  );
  return isShared ? createAreaCircles(first.project) : [];
}

/** `selectedProject` gets a pin of its own, whether or not it is one of `members`. */
export function createProjectOverlays(
  t: TFunction,
  members: ClusterMember[],
  zoom: number,
  selectedProject?: PinnedProject,
): ProjectOverlays {
  const pinnedProjects = selectedProject ? [selectedProject] : [];
  const clusterMarkers: ClusterMarker[] = [];
  const clusterCircles: AreaCircle[] = [];
  const membersByClusterId = new Map<string, ClusterMember[]>();
  const otherMembers = selectedProject
    ? members.filter(({id}) => id !== selectedProject.id)
    : members;

  for (const cluster of clusterPoints(otherMembers, zoom)) {
    const firstMember = cluster.members[0];
    if (cluster.members.length === 1 && 'project' in firstMember) {
      pinnedProjects.push(firstMember.project);
    } else {
      const marker = createClusterMarker(t, cluster);
      clusterMarkers.push(marker);
      clusterCircles.push(...createSharedAreaCircles(cluster.members));
      membersByClusterId.set(marker.id, cluster.members);
    }
  }

  const getPin = getPinFactory(t);
  const pins = pinnedProjects.map(project =>
    project === selectedProject ? {...getPin(project), isSelected: true} : getPin(project),
  );
  return {
    markers: [...pins, ...clusterMarkers],
    circles: [...pinnedProjects.flatMap(createAreaCircles), ...clusterCircles],
    membersByClusterId,
  };
}
