import {useTranslation} from 'react-i18next';
import {UNUSUAL_RATE_DAYS} from '@vereda/domain/metrics/unusualRates';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useRecord, useUserNames} from '@core/hooks';
import {useFormat} from '@shared/format';
import {useMetricName} from '@shared/hooks/useMetricName';

function useApplicantOf(insight: Insight) {
  const ids: Partial<{
    kind: string;
    appointmentId: string;
    appointmentIds: string[];
    applicationId: string;
  }> = insight;
  const visit = useRecord(
    'appointment',
    ids.appointmentId ?? ids.appointmentIds?.[0],
  );
  const application = useRecord('application', ids.applicationId);
  return useRecord('applicant', (visit ?? application)?.applicantId);
}

/** Whom an insight is about, what it says, and its evidence. */
export function useInsightText(insight: Insight, now: number) {
  const {t} = useTranslation('supervision');
  const format = useFormat();
  const metricName = useMetricName();
  const nameOf = useUserNames();
  const agent = nameOf(insight.agentId);
  const applicant = useApplicantOf(insight)?.fullName || t('insights.someone');
  const metric = useRecord(
    'metricDefinition',
    insight.kind === 'rateApart' ? insight.metricId : undefined,
  );
  const time = format.time(insight.since);
  const day = format.dayLabel(insight.since, now);
  const words = (
    title: string,
    ...evidence: (string | false | undefined)[]
  ) => ({
    agent,
    title,
    evidence: evidence.filter(Boolean).join(' '),
  });

  switch (insight.kind) {
    case 'likelyLate':
      return words(
        t('insights.likelyLate', {count: insight.appointmentIds.length}),
        t('evidence.likelyLate', {
          applicant,
          time,
          distance: format.distance(insight.distanceM),
          eta: format.time(insight.eta),
        }),
      );
    case 'offShift':
      return words(
        t('insights.offShift', {count: insight.appointmentIds.length}),
        t('evidence.overdue', {applicant, time}),
        insight.lastSyncAt &&
          t('evidence.lastSync', {
            ago: format.relative(insight.lastSyncAt, now),
          }),
      );
    case 'silent':
      return words(
        t('insights.silent', {
          duration: format.duration(
            (now - Date.parse(insight.since)) / MINUTE_MS,
          ),
        }),
        t(insight.isSyncing ? 'evidence.noLocation' : 'evidence.noSignal', {
          time,
        }),
        insight.battery !== undefined &&
          t('evidence.battery', {percent: Math.round(insight.battery)}),
      );
    case 'mockedTrail':
    case 'impossibleTrail':
      return words(
        t(`insights.${insight.kind}`),
        t(`evidence.${insight.kind}`, {day, count: insight.count}),
      );
    case 'mockedCheckIn':
      return words(
        t('insights.mockedCheckIn'),
        t('evidence.checkIn', {applicant, day, time}),
      );
    case 'distantCheckIn':
      return words(
        t('insights.distantCheckIn', {
          distance: format.distance(insight.distanceM),
        }),
        t('evidence.checkIn', {applicant, day, time}),
      );
    case 'sharedIdNumber':
      return words(
        t('insights.sharedIdNumber'),
        t('evidence.sharedIdNumber', {
          applicant,
          other: nameOf(insight.otherAgentId) ?? t('evidence.otherTeam'),
        }),
      );
    case 'ageingErrors':
    case 'ageingReferrals':
      return {
        title: t(`insights.${insight.kind}`, {count: insight.count}),
        evidence: t(`evidence.${insight.kind}`, {
          count: insight.count,
          applicant,
          ago: format.relative(insight.since, now),
        }),
        agent: insight.count === 1 ? agent : undefined,
      };
    case 'rateApart':
      return words(
        t(
          insight.rate < insight.teamRate
            ? 'insights.rateBelow'
            : 'insights.rateAbove',
          {
            metric: metricName(metric),
          },
        ),
        t('evidence.rateApart', {
          rate: format.percent(insight.rate),
          part: format.number(insight.part),
          whole: format.number(insight.whole),
          days: UNUSUAL_RATE_DAYS,
          teamRate: format.percent(insight.teamRate),
        }),
      );
  }
}
