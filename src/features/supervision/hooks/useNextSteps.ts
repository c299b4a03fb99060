import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import type {Action} from '@shared/components';

/** What a supervisor can do about an insight, the likeliest first. */
export function useNextSteps(insight: Insight, dayShown?: string): Action[] {
  const {t} = useTranslation('supervision');
  const {navigate} = useNavigation();
  const {agentId} = insight;

  const seeDay = (day = dayShown) =>
    dayShown && day === dayShown
      ? []
      : [
          {
            label: t('steps.seeDay'),
            onPress: () => navigate('AgentDay', {agentId, day}),
          },
        ];
  const reassign = (appointmentIds: string[]) => ({
    label: t('steps.reassign'),
    onPress: () => navigate('Reassign', {appointmentIds}),
  });
  const openApplication = (id: string) => ({
    label: t('steps.openApplication'),
    onPress: () => navigate('Application', {id}),
  });

  switch (insight.kind) {
    case 'likelyLate':
    case 'offShift':
      return [reassign(insight.appointmentIds), ...seeDay()];
    case 'silent':
      return insight.appointmentIds.length > 0
        ? [...seeDay(), reassign(insight.appointmentIds)]
        : seeDay();
    case 'mockedTrail':
    case 'impossibleTrail':
      return seeDay(insight.day);
    case 'mockedCheckIn':
    case 'distantCheckIn':
      return [
        {
          label: t('steps.openVisit'),
          onPress: () =>
            navigate('AppointmentDetail', {id: insight.appointmentId}),
        },
      ];
    case 'sharedIdNumber':
      return [openApplication(insight.applicationId)];
    case 'ageingErrors':
    case 'ageingReferrals': {
      const status = insight.kind === 'ageingErrors' ? 'error' : 'referred';
      return insight.count === 1
        ? [openApplication(insight.applicationId)]
        : [
            {
              label: t('steps.seeThem'),
              onPress: () => navigate('Waiting', {status}),
            },
          ];
    }
    case 'rateApart':
      return [
        {
          label: t('steps.seeFigures'),
          onPress: () => navigate('AgentMetrics', {agentId}),
        },
      ];
  }
}
