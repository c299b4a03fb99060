import {useTranslation} from 'react-i18next';
import type {
  Appointment,
  AppointmentHistoryEntry,
  CheckIn,
} from '@vereda/domain/records/appointment';
import {useUserNames} from '@core/hooks';
import {Card, Timeline} from '@shared/components';
import {useFormat} from '@shared/format';

export function VisitHistory({
  visit: {history, checkIn},
}: {
  visit: Appointment;
}) {
  const {t} = useTranslation('appointments');
  const format = useFormat();
  const nameOf = useUserNames();

  function titleOf(entry: AppointmentHistoryEntry): string {
    if (entry.kind === 'formerAgent') {
      return t('detail.formerAgent', {
        name: nameOf(entry.agentId) ?? t('detail.someone'),
        status: t(`appointmentStatus.${entry.status}`),
      });
    }
    const [from, to] = [entry.fromAgentId, entry.toAgentId].map(nameOf);
    return from && to
      ? t('detail.reassigned', {from, to})
      : t('detail.reassignedPlain');
  }

  const evidenceOf = ({fix, distanceM}: CheckIn) => [
    distanceM !== undefined &&
      t('detail.fromPin', {distance: format.distance(distanceM)}),
    fix && t('detail.accuracy', {distance: format.distance(fix.accuracyM)}),
  ];

  const events = [
    ...history.map(entry => ({at: entry.at, title: titleOf(entry), facts: []})),
    ...(checkIn
      ? [
          {
            at: checkIn.at,
            title: t('detail.checkedIn'),
            facts: evidenceOf(checkIn),
          },
        ]
      : []),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));

  if (events.length === 0) {
    return null;
  }
  return (
    <Card title={t('detail.history')}>
      <Timeline
        items={events.map(({at, title, facts}) => ({
          title,
          meta: [format.dateTime(at), ...facts].filter(Boolean).join(' · '),
          state: 'done',
        }))}
      />
    </Card>
  );
}
