import {useState} from 'react';
import {useInstitution, useRecord, useRecords, useWorkspace} from '@core/hooks';
import {keepApplicant, usePickedApplicant} from '@features/applicants';
import {bookVisit, useToday} from '@features/visits';
import type {Routes} from '@shared/types/navigation';
import {detailsOf, newDraft, placeOf, type VisitDraft} from '../services/draft';
import {useAgentVisits} from './useAgentVisits';

export function useBooking(wanted: Routes['NewAppointment'] = {}) {
  const workspace = useWorkspace();
  const {timeZone} = useInstitution();
  const today = useToday();
  const agentId = wanted.agentId ?? workspace.user().id;
  const visits = useRecords('appointment');
  const booked = useAgentVisits(agentId);
  const [picked, pick] = useState(useRecord('applicant', wanted.applicantId));
  const applicant = usePickedApplicant(picked);
  const [proposed] = useState(() =>
    newDraft(wanted.day ?? today, booked, workspace.clock.now(), timeZone),
  );
  const [chosen, setChosen] = useState<Partial<VisitDraft>>({});

  const home = applicant && placeOf(applicant, visits);
  const draft = {...proposed, ...home, ...chosen};
  const details = detailsOf(draft, timeZone);

  return {
    agentId,
    applicant,
    pick,
    draft,
    savedPoint: home?.point,
    change: (changes: Partial<VisitDraft>) =>
      setChosen(before => ({...before, ...changes})),
    isDirty:
      picked?.id !== wanted.applicantId || Object.keys(chosen).length > 0,
    /** Absent until the visit has its applicant and its pin. */
    book:
      applicant &&
      details &&
      (() => {
        const applicantId = keepApplicant(workspace, applicant).id;
        bookVisit(workspace, {...details, applicantId, agentId});
      }),
  };
}
