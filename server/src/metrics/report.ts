import {pool, valueOf} from '@vereda/domain/metrics/formula';
import {eachDay, timeframeOf} from '@vereda/domain/metrics/periods';
import {targetFor} from '@vereda/domain/metrics/targets';
import type {Report, Selection} from '@vereda/domain/metrics/wire';
import type {MetricDefinition} from '@vereda/domain/records/metricDefinition';
import type {Services} from '../platform/subject';
import type {Viewer} from '../platform/viewer';
import {readCalendar, scopeOf} from './scope';
import {tallyByDay} from './tallies';

export async function readReport(
  services: Services,
  viewer: Viewer,
  selection: Selection,
  definitions: MetricDefinition[],
): Promise<Report> {
  const {agents, agentIds} = await scopeOf(services, viewer, selection);
  const {timeZone, today} = await readCalendar(services);
  const {period} = selection;
  const timeframe = timeframeOf(selection.day ?? today, period, today);
  const counted = eachDay(timeframe.counted);
  const compared = eachDay(timeframe.compared);
  const charted = eachDay(timeframe.charted);
  const tallyOf = await tallyByDay(
    services,
    {formulas: definitions, timeZone, agentIds},
    [...new Set([...compared, ...charted])].filter(day => day <= today),
  );
  const agentCount = agents.filter(({isWorking}) => isWorking).length;

  const metrics = definitions.map(definition => {
    const over = (days: string[]) =>
      pool(days.map(day => tallyOf(definition, day)));
    const valueOver = (days: string[]) =>
      valueOf(definition.aggregate, over(days));
    return {
      definition,
      ...over(counted),
      value: valueOver(counted),
      previous: valueOver(compared),
      target: targetFor(definition, timeframe.whole, agentCount),
      series: charted.map(day => ({
        day,
        value: day <= today ? valueOver([day]) : null,
      })),
    };
  });
  return {
    period,
    today,
    days: timeframe.whole,
    compared: timeframe.compared,
    metrics,
  };
}
