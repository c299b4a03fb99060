import {z} from 'zod';
import type {MetricDefinition} from '../records/metricDefinition';
import {id} from '../records/values';
import {logPValue, type Share} from './significance';

export const UNUSUAL_RATE_DAYS = 30;

const MIN_ROWS = 10;
const MIN_GAP = 0.15;
/** The chance that a team of equals has anyone singled out, on any rate. */
const FALSE_ALARM = 0.05;
const ROUNDING = 1e-6;

export const unusualRateSchema = z.object({
  agentId: id,
  metricId: id,
  part: z.int(),
  whole: z.int(),
  rate: z.number(),
  /** The pooled rate of the teammates that the agent was compared with. */
  teamRate: z.number(),
  isWorse: z.boolean(),
});
export type UnusualRate = z.infer<typeof unusualRateSchema>;

type AgentShare = Share & {agentId: string};

interface TeamRate {
  definition: Pick<MetricDefinition, 'id' | 'better'>;
  shares: AgentShare[];
}

const hasEnough = ({whole}: Share) => whole >= MIN_ROWS;

function furthestApart({definition, shares}: TeamRate) {
  const {better = 'higher'} = definition;
  const part = shares.reduce((sum, share) => sum + share.part, 0);
  const whole = shares.reduce((sum, share) => sum + share.whole, 0);
  const candidates = shares.filter(hasEnough).flatMap(own => {
    const others = {part: part - own.part, whole: whole - own.whole};
    const rate = own.part / own.whole;
    const teamRate = others.part / others.whole;
    if (!hasEnough(others) || Math.abs(rate - teamRate) < MIN_GAP - ROUNDING) {
      return [];
    }
    const isWorse = better === (rate < teamRate ? 'higher' : 'lower');
    return {
      found: {...own, metricId: definition.id, rate, teamRate, isWorse},
      // In a team of two, each is as far from the other: name the one who needs help.
      logP: logPValue(own, others) + (isWorse ? 0 : ROUNDING),
    };
  });
  return candidates.sort((a, b) => a.logP - b.logP)[0];
}

/**
 * The agents of one team whose rate differs from their teammates' by more than chance.
 * Each one found leaves the pool, so that they make nobody else look unusual.
 */
export function unusualRatesIn(rates: TeamRate[]) {
  const tests = rates.flatMap(({shares}) => shares.filter(hasEnough)).length;
  const logLimit = Math.log(FALSE_ALARM / tests);

  function findAll({definition, shares}: TeamRate): UnusualRate[] {
    const furthest = furthestApart({definition, shares});
    if (!furthest || furthest.logP > logLimit) {
      return [];
    }
    const {found} = furthest;
    const rest = shares.filter(({agentId}) => agentId !== found.agentId);
    return [found, ...findAll({definition, shares: rest})];
  }
  return rates.flatMap(findAll);
}
