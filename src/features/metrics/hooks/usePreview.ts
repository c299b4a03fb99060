import {useEffect, useState} from 'react';
import {previewMetric} from '@vereda/domain/metrics/wire';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';
import {useDevice, useServerQuery} from '@core/hooks';

const TYPING_PAUSE_MS = 300;

/** Asks once typing pauses, and holds the last figures meanwhile. */
export function usePreview(definition: MetricDefinition) {
  const {clock} = useDevice();
  const [settled, setSettled] = useState(definition);
  useEffect(
    () => clock.after(TYPING_PAUSE_MS, () => setSettled(definition)),
    [clock, definition],
  );
  // The name changes no figure, so typing it asks for nothing.
  const query = useServerQuery(previewMetric, {
    body: {...settled, name: settled.source},
  });
  const [report, setReport] = useState(query.data);
  if (query.data && query.data !== report) {
    setReport(query.data);
  }
  return {report, error: query.error};
}
