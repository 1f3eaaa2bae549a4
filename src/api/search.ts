import {keepPreviousData, useQuery} from '@tanstack/react-query';

import type {SearchResults} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import type {QueryResult} from './queryResult';
import {getResponseData} from './responses';

/** Keeps the previous results while a new `text` loads, and aborts the request of an old one. */
export function useSearchQuery(text: string): QueryResult<SearchResults> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['search', text],
    queryFn: ({signal}) =>
      getResponseData(api.GET('/search', {params: {query: {q: text}}, signal})),
    placeholderData: keepPreviousData,
    // A deleted recent search must leave no trace in storage.
    persister: undefined,
  });
}
