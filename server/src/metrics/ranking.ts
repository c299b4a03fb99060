import {pool} from '@vereda/domain/metrics/formula';
import {timeframeOf} from '@vereda/domain/metrics/periods';
import {rank} from '@vereda/domain/metrics/rank';
import type {getRanking} from '@vereda/domain/metrics/wire';
import type {InputOf} from '@vereda/domain/wire/endpoint';
import {Refusal} from '@vereda/domain/wire/errors';
import type {Services} from '../platform/subject';
import type {Viewer} from '../platform/viewer';
import {loadDefinitions} from './definitions';
import {readCalendar, scopeOf} from './scope';
import {tallyByAgent} from './tallies';

export async function readRanking(
  services: Services,
  viewer: Viewer,
  {params, query}: InputOf<typeof getRanking>,
) {
  const [definition] = await loadDefinitions(services, [params.id]);
  if (!definition) {
    throw new Refusal('not_found');
  }
  const {agents, agentIds} = await scopeOf(services, viewer, query);
  const {timeZone, today} = await readCalendar(services);
  const {whole, counted} = timeframeOf(query.day ?? today, query.period, today);
  const tallyOf = await tallyByAgent(
    services,
    {formulas: [definition], timeZone, agentIds},
    counted,
  );
  const ranked = agents
    .map(agent => ({...agent, tally: tallyOf(definition, agent.id)}))
    .filter(({isWorking, tally}) => isWorking || tally.count > 0);
  const ofTeam = (id: string) => ({
    id,
    tally: pool(
      ranked.flatMap(({teamId, tally}) => (teamId === id ? tally : [])),
    ),
  });
  const entrants =
    query.by === 'agent'
      ? ranked
      : [...new Set(ranked.flatMap(({teamId}) => teamId ?? []))].map(ofTeam);
  return {
    definition,
    days: whole,
    places: rank(definition, entrants).slice(0, query.limit),
  };
}
