import {isExportable} from '@vereda/domain/integrations/exports';
import {
  daysEnding,
  periodAround,
  type Days,
} from '@vereda/domain/metrics/periods';
import {reportDay} from '@vereda/domain/records/values';
import {addPeriods, firstDayOf} from '@vereda/domain/time/calendar';

export const RANGES = [
  'lastSevenDays',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'custom',
] as const;
export type Range = (typeof RANGES)[number];

export function daysOf(range: Exclude<Range, 'custom'>, today: string): Days {
  switch (range) {
    case 'lastSevenDays':
      return daysEnding(today, 7);
    case 'thisMonth':
      return {from: firstDayOf(today, 'month'), to: today};
    case 'lastMonth':
      return periodAround(addPeriods(today, -1, 'month'), 'month');
    case 'thisYear':
      return {from: `${today.slice(0, 4)}-01-01`, to: today};
  }
}

type Problems = Partial<
  Record<keyof Days, 'notADay' | 'backwards' | 'tooLong'>
>;

export function problemsOf(days: Days): Problems {
  const problemOf = (day: string) =>
    reportDay.safeParse(day).success ? undefined : 'notADay';
  const problems: Problems = {
    from: problemOf(days.from),
    to: problemOf(days.to),
  };
  if (problems.from || problems.to || isExportable(days)) {
    return problems;
  }
  return {to: days.to < days.from ? 'backwards' : 'tooLong'};
}
