import type {Application} from '@vereda/domain/records/application';
import type {Shift} from '@vereda/domain/records/shift';
import {isWithin, type Span} from '@vereda/domain/time/calendar';
import {isClosed} from '@vereda/domain/visits/steps';
import {filedAt} from '@features/applicants';
import type {TeamVisit} from './reassignment';

interface Work {
  visits: readonly TeamVisit[];
  applications: readonly Application[];
  shifts: readonly Shift[];
}

/** Narrows the team's work to a day, and gives a function for one agent's share of it. */
export function progressDuring(day: Span, work: Work) {
  const visits = work.visits.filter(({start}) => isWithin(start, day));
  const applications = work.applications.filter(application =>
    isWithin(filedAt(application), day),
  );
  const shifts = work.shifts
    .filter(({startedAt}) => isWithin(startedAt, day))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));

  return (agentId: string) => {
    const isTheirs = (record: {agentId: string}) => record.agentId === agentId;
    const own = visits.filter(isTheirs);
    const due = own.filter(({status}) => status !== 'cancelled');
    return {
      visits: own,
      visitsDue: due.length,
      visitsDone: due.filter(({status}) => isClosed(status)).length,
      applications: applications.filter(isTheirs),
      latestShift: shifts.find(isTheirs),
    };
  };
}

export type Progress = ReturnType<ReturnType<typeof progressDuring>>;
