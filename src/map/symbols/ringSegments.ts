import {PROJECT_TYPES} from '@/domain/classification';
import type {ProjectType} from '@/domain/types';

const GAP_TURNS = 0.016;
/** Each type gets this much before the rest is shared, so one project among hundreds is visible. */
const MIN_SEGMENT_TURNS = 0.05;

/** Angles are in turns, clockwise from the top. */
export interface RingSegment {
  type: ProjectType;
  startTurn: number;
  endTurn: number;
}

export function createRingSegments(counts: Record<ProjectType, number>): RingSegment[] {
  const types = PROJECT_TYPES.filter(type => counts[type] > 0);
  const totalCount = types.reduce((sum, type) => sum + counts[type], 0);
  const sharedTurns = 1 - types.length * MIN_SEGMENT_TURNS;
  const inset = types.length > 1 ? GAP_TURNS / 2 : 0;

  let turn = 0;
  return types.map(type => {
    const startTurn = turn + inset;
    turn += MIN_SEGMENT_TURNS + (sharedTurns * counts[type]) / totalCount;
    return {type, startTurn, endTurn: turn - inset};
  });
}
