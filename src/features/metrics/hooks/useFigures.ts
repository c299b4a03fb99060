import {useEffect, useEffectEvent, useRef} from 'react';
import {
  getMetrics,
  getRanking,
  type Ranked,
  type Selection,
} from '@vereda/domain/metrics/wire';
import {builtInsFirst} from '@vereda/domain/metrics/builtIns';
import {MINUTE_MS} from '@vereda/domain/time/units';
import type {Endpoint, InputOf} from '@vereda/domain/wire/endpoint';
import {useRecords, useServerQuery} from '@core/hooks';

export const useDefinitions = () =>
  [...useRecords('metricDefinition')].sort(builtInsFirst);

/** Kept for offline, and asked for again each minute and whenever a definition changes. */
function useFigures<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  const query = useServerQuery(endpoint, input, {
    pollMs: MINUTE_MS,
    keepOffline: true,
  });
  const definitions = useRecords('metricDefinition');
  const asked = useRef(definitions);
  const refetch = useEffectEvent(query.refetch);
  useEffect(() => {
    if (asked.current !== definitions) {
      asked.current = definitions;
      void refetch();
    }
  }, [definitions]);
  return query;
}

export const useReport = (selection: Selection) =>
  useFigures(getMetrics, {query: selection});

export const useRanking = (
  id: string,
  {period, day, teamId}: Selection,
  by: Ranked,
  limit?: number,
) =>
  useFigures(getRanking, {
    params: {id},
    query: {period, day, teamId, by, limit},
  });
