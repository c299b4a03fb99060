import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {overlapping, visitEnd} from '@vereda/domain/visits/overlap';
import {useInstitution, useNow} from '@core/hooks';
import {useApplicantName, WeekStrip} from '@features/visits';
import {Banner} from '@shared/components';
import {useFormat} from '@shared/format';
import {useAgentVisits} from '../hooks/useAgentVisits';
import {startOf, type VisitDraft} from '../services/draft';
import {ChoiceGrid} from './ChoiceGrid';
import {TimeField} from './TimeField';

const DURATIONS_MIN = [15, 30, 45, 60, 90, 120];

interface WhenFieldsProps {
  /** Whose day it goes into, and which visit it is once it is booked. */
  visit: Pick<Appointment, 'agentId'> & Partial<Appointment>;
  draft: VisitDraft;
  onChange: (changes: Partial<VisitDraft>) => void;
}

/** The day, time and length, with a warning of whatever else the agent has then. */
export function WhenFields({visit, draft, onChange}: WhenFieldsProps) {
  const {t} = useTranslation('appointments');
  const format = useFormat();
  const nameOf = useApplicantName();
  const now = useNow(MINUTE_MS);
  const booked = useAgentVisits(visit.agentId);
  const start = startOf(draft, useInstitution().timeZone);
  const {durationMin} = draft;

  const warnings = overlapping(
    {id: '', ...visit, start, durationMin},
    booked,
  ).map((other): string =>
    t('form.overlap', {
      name: nameOf(other),
      from: format.time(other.start),
      to: format.time(visitEnd(other)),
    }),
  );
  if (Date.parse(start) < now - MINUTE_MS) {
    warnings.push(t('form.past'));
  }
  const durations = new Set([
    ...DURATIONS_MIN,
    visit.durationMin ?? durationMin,
  ]);

  return (
    <>
      <WeekStrip
        day={draft.day}
        onChange={day => onChange({day})}
        visits={booked}
      />
      <TimeField value={draft.time} onChange={time => onChange({time})} />
      {warnings.length > 0 && (
        <Banner tone="warning" message={warnings.join('\n')} />
      )}
      <ChoiceGrid
        label={t('form.duration')}
        columns={3}
        choices={[...durations].sort((a, b) => a - b)}
        textOf={format.duration}
        value={durationMin}
        onChange={minutes => onChange({durationMin: minutes})}
      />
    </>
  );
}
