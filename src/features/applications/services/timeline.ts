import {isFinal} from '@vereda/domain/applications/status';
import type {
  Application,
  ApplicationStatus,
  TimelineEntry,
  TimelineStep,
} from '@vereda/domain/records/application';
import type {TimelineItem} from '@shared/components';

type Stage = TimelineStep | 'decision' | 'refused';

const STILL_TO_COME: Partial<Record<ApplicationStatus, Stage[]>> = {
  queued: ['submitted', 'qualifying', 'decision'],
  submitted: ['qualifying', 'decision'],
  qualifying: ['decision'],
  referred: ['decision'],
};

/** The server's timeline, and after it what so far only this phone knows. */
function stepsTaken(application: Application): TimelineEntry[] {
  const {status, timeline, updatedAt} = application;
  const {submittedAt = updatedAt, createdAt = submittedAt} = application;
  if (status !== 'queued') {
    return timeline;
  }
  return timeline.some(({step}) => step === 'error')
    ? [...timeline, {step: 'retried', at: updatedAt}]
    : [
        {step: 'draft', at: createdAt},
        {step: 'queued', at: submittedAt},
      ];
}

export function timelineOf(
  application: Application,
  isRefused = false,
): {step: Stage; at?: string; state: TimelineItem['state']}[] {
  const taken = stepsTaken(application);
  const toCome = isRefused
    ? [{step: 'refused', state: 'failed'} as const]
    : (STILL_TO_COME[application.status] ?? []).map(
        step => ({step, state: 'upcoming'}) as const,
      );
  const isOver =
    isRefused || isFinal(application.status) || application.status === 'error';

  function stateOf(step: TimelineStep, position: number) {
    if (step === 'error' || step === 'declined') {
      return 'failed';
    }
    return position === taken.length - 1 && !isOver ? 'current' : 'done';
  }

  return [
    ...taken.map(
      (entry, position) =>
        ({...entry, state: stateOf(entry.step, position)}) as const,
    ),
    ...toCome,
  ];
}
