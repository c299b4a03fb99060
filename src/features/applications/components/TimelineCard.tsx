import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {Card, Timeline} from '@shared/components';
import {useFormat} from '@shared/format';
import {timelineOf} from '../services/timeline';

interface TimelineCardProps {
  application: Application;
  isRefused: boolean;
}

export function TimelineCard({application, isRefused}: TimelineCardProps) {
  const {t} = useTranslation('applications');
  const format = useFormat();
  const steps = timelineOf(application, isRefused);
  const times = steps.map(({at}) => at && format.dateTime(at));
  // A run of steps within one minute is dated at its two ends.
  const isMidRun = (position: number) =>
    times[position - 1] === times[position] &&
    times[position] === times[position + 1];
  return (
    <Card title={t('timeline.title')}>
      <Timeline
        items={steps.map(({step, state}, position) => ({
          title: t(`timeline.${step}`),
          meta: isMidRun(position) ? undefined : times[position],
          state,
        }))}
      />
    </Card>
  );
}
