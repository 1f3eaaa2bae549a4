import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {match} from 'ts-pattern';

import type {RecordReference} from '@/domain/userData';

/** Returns a function that pushes the detail screen of a record. */
export function useOpenRecord(): (record: Pick<RecordReference, 'kind' | 'refId'>) => void {
  const navigation = useNavigation();
  return useCallback(
    ({kind, refId}) =>
      navigation.dispatch(
        match(kind)
          .with('project', () => StackActions.push('ProjectDetail', {id: refId}))
          .with('line', () => StackActions.push('LineDetail', {id: refId}))
          .with('complex', () => StackActions.push('ComplexDetail', {id: refId}))
          .with('region', () => StackActions.push('RegionDetail', {code: refId}))
          .exhaustive(),
      ),
    [navigation],
  );
}
