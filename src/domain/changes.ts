import type {ChangeEvent, ChangeValue} from './types';

function hasTarget(value: ChangeValue | null): boolean {
  return Boolean(value?.date ?? value?.text);
}

/** Counts the changes from one published target to another. A first target is not a move. */
export function countTargetMoves(changes: ChangeEvent[]): number {
  return changes.filter(
    ({kind, oldValue, newValue}) => kind === 'target' && hasTarget(oldValue) && hasTarget(newValue),
  ).length;
}
