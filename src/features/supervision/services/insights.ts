import type {Note} from '@vereda/domain/records/note';
import {isRoutable} from '@vereda/domain/routes/day';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import type {NoteSubject} from '@features/notes';
import type {TeamVisit} from './reassignment';

/** Leaves out what has been reassigned, begun or resolved since the server looked. */
export function stillOpen(
  insights: Insight[],
  visits: readonly TeamVisit[],
  ownNotes: Note[],
) {
  const agentOf = new Map(
    visits.filter(isRoutable).map(({id, agentId}) => [id, agentId]),
  );
  return insights.flatMap((insight): Insight[] => {
    if (!('appointmentIds' in insight)) {
      const subjectId = subjectOf(insight)?.subjectId;
      const isResolved = ownNotes.some(
        note => note.subjectId === subjectId && note.createdAt >= insight.since,
      );
      return isResolved ? [] : [insight];
    }
    const appointmentIds = insight.appointmentIds.filter(
      id => agentOf.get(id) === insight.agentId,
    );
    return appointmentIds.length > 0 || insight.kind === 'silent'
      ? [{...insight, appointmentIds}]
      : [];
  });
}

/** Stays the same while the figures change. */
export function keyOf(insight: Insight) {
  const parts: Partial<Record<string, unknown>> = insight;
  const {kind, agentId, day, appointmentId, applicationId, metricId} = parts;
  return [kind, agentId, day, appointmentId, applicationId, metricId].join();
}

/** The record on which a supervisor's note deals with the insight. */
export function subjectOf(insight: Insight): NoteSubject | undefined {
  if ('appointmentId' in insight) {
    return {subjectType: 'appointment', subjectId: insight.appointmentId};
  }
  if (insight.kind === 'sharedIdNumber') {
    return {subjectType: 'application', subjectId: insight.applicationId};
  }
}

/** Ageing applications are the whole team's, and only name the agent of the oldest. */
export const insightsAbout = (agentId: string, insights: Insight[]) =>
  insights.filter(
    insight =>
      insight.agentId === agentId &&
      insight.kind !== 'ageingErrors' &&
      insight.kind !== 'ageingReferrals',
  );
