import {
  UNUSUAL_RATE_DAYS,
  unusualRatesIn,
  type UnusualRate,
} from '@vereda/domain/metrics/unusualRates';
import {daysEnding} from '@vereda/domain/metrics/periods';
import {anyOf} from '../platform/database/rows';
import type {Services} from '../platform/subject';
import {readDefinitions} from './definitions';
import {readCalendar, selectAgents} from './scope';
import {tallyByAgent} from './tallies';

/** The active agents of these teams whose recent rate, on any metric, is well apart from their team's. */
export async function findUnusualRates(
  services: Services,
  teamIds: string[],
): Promise<UnusualRate[]> {
  const [definitions, {timeZone, today}, agents] = await Promise.all([
    readDefinitions(services),
    readCalendar(services),
    selectAgents(services)
      .where('teamId', '=', anyOf(teamIds))
      .where('active', '=', true)
      .execute(),
  ]);
  const rates = definitions.filter(({aggregate}) => aggregate === 'rate');
  const tallyOf = await tallyByAgent(
    services,
    {formulas: rates, timeZone, agentIds: agents.map(({id}) => id)},
    daysEnding(today, UNUSUAL_RATE_DAYS),
  );
  return teamIds.flatMap(teamId => {
    const team = agents.filter(agent => agent.teamId === teamId);
    return unusualRatesIn(
      rates.map(definition => ({
        definition,
        shares: team.map(({id}) => {
          const {total, count} = tallyOf(definition, id);
          return {agentId: id, part: Number(total), whole: count};
        }),
      })),
    );
  });
}
