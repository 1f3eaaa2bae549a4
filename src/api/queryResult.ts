/** The part of a TanStack Query result that the state components need. */
export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

type DataOf<Results> = {
  [Index in keyof Results]: Results[Index] extends {data: infer Data} ? NonNullable<Data> : never;
};

/** Returns one result that has data only when all `results` do, so no count is ever partial. */
export function combineQueryResults<const Results extends readonly QueryResult<unknown>[], Data>(
  results: Results,
  combineData: (parts: DataOf<Results>) => Data,
): QueryResult<Data> {
  const parts = results.map(result => result.data);
  return {
    data: parts.includes(undefined) ? undefined : combineData(parts as DataOf<Results>),
    error: results.find(result => result.error)?.error ?? null,
    dataUpdatedAt: Math.min(...results.map(result => result.dataUpdatedAt)),
    isFetching: results.some(result => result.isFetching),
    refetch: () => Promise.all(results.map(result => result.refetch())),
  };
}

/** True while `query` has no data and no final error to show. */
export function isLoading({data, error, isFetching}: QueryResult<unknown>): boolean {
  return data === undefined && (isFetching || !error);
}
