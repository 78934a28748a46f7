import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { AddressMatch } from '../../services/geocoding/Geocoder';

const MIN_QUERY_LENGTH = 2;

type SearchResult = { matches: AddressMatch[] } | 'failed';

export interface PlaceSearch {
  query: string;
  /** Null without a query. It keeps the previous query's result until the next arrives. */
  result: SearchResult | null;
  isSearching: boolean;
  setQuery(query: string): void;
  retrySearch(): void;
}

export function usePlaceSearch(): PlaceSearch {
  const { crashReporter, geocoder } = useServices();
  const [query, setQuery] = useState('');
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<SearchResult | null>(null);
  const hasQuery = query.trim().length >= MIN_QUERY_LENGTH;

  useEffect(() => {
    if (!hasQuery) {
      setResult(null);
      return undefined;
    }
    let isCurrent = true;
    geocoder
      .search(query)
      .then(
        (matches): SearchResult => ({ matches }),
        (error): SearchResult => {
          crashReporter.recordError(error);
          return 'failed';
        },
      )
      .then(nextResult => isCurrent && setResult(nextResult));
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, crashReporter, geocoder, hasQuery, query]);

  return {
    query,
    result,
    isSearching: hasQuery && result === null,
    setQuery,
    retrySearch: () => setAttemptCount(count => count + 1),
  };
}
