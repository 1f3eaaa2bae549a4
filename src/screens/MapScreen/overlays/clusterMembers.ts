import {containsCoordinate} from '@/domain/bounds';
import {getSubtypes, PROJECT_TYPES} from '@/domain/classification';
import type {MapFilters} from '@/domain/mapFilters';
import type {Bounds, Cluster, Project} from '@/domain/types';
import {projectCoordinate} from '@/map/camera/projection';
import type {WeightedPoint} from '@/map/clustering';

import {hasPin, type PinnedProject} from './viewportArea';

type TypeCounts = Cluster['counts'];

interface ProjectMember extends WeightedPoint {
  id: string;
  project: PinnedProject;
}

/** A row of GET /clusters. */
interface RowMember extends WeightedPoint {
  id: string;
  counts: TypeCounts;
}

export type ClusterMember = ProjectMember | RowMember;

function createZeroCounts(): TypeCounts {
  return {transport: 0, jobs: 0, infra: 0, housing: 0};
}

export function sumCounts({transport, jobs, infra, housing}: TypeCounts): number {
  return transport + jobs + infra + housing;
}

export function countMembersByType(members: ClusterMember[]): TypeCounts {
  const counts = createZeroCounts();
  for (const member of members) {
    if ('project' in member) {
      counts[member.project.type] += 1;
    } else {
      for (const type of PROJECT_TYPES) {
        counts[type] += member.counts[type];
      }
    }
  }
  return counts;
}

export function createProjectMembers(projects: Project[], area: Bounds): ProjectMember[] {
  return projects
    .filter(hasPin)
    .filter(project => containsCoordinate(area, project))
    .map(project => ({id: project.id, project, weight: 1, ...projectCoordinate(project)}));
}

/** Keeps the counts of the types that are on. The server has applied the other filters. */
export function createRowMembers(rows: Cluster[], {types, subtypes}: MapFilters): RowMember[] {
  // The API reads an empty `subtypes` as all subtypes, so a type without any is removed here.
  const shownTypes = types.filter(type =>
    getSubtypes(type).some(subtype => subtypes.includes(subtype)),
  );
  return rows.flatMap(row => {
    const counts = createZeroCounts();
    for (const type of shownTypes) {
      counts[type] = row.counts[type];
    }
    const weight = sumCounts(counts);
    return weight > 0
      ? {id: `${row.lat},${row.lng}`, counts, weight, ...projectCoordinate(row)}
      : [];
  });
}
