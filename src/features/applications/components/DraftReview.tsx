import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {useDevice, useRecords, useWorkspace} from '@core/hooks';
import {useOpenApplication} from '@features/applicants';
import {Banner} from '@shared/components';
import {warmUpGps} from '../services/place';
import {rivalOf} from '@features/applicants/services/standing';
import {LoanEstimate} from './LoanEstimate';

/** What the review step adds to the answers. */
export function DraftReview({application}: {application: Application}) {
  const {t} = useTranslation('applications');
  const device = useDevice();
  const open = useOpenApplication();
  const {records} = useWorkspace();
  useRecords('application');
  const rival = rivalOf(records, application);

  useEffect(() => {
    warmUpGps(device).catch(() => device.crashes.report('gps.warm_up'));
  }, [device]);

  return rival ? (
    <Banner
      tone="error"
      message={t('copy.overtaken')}
      action={{label: t('outcome.openSuccessor'), onPress: () => open(rival)}}
    />
  ) : (
    <LoanEstimate application={application} />
  );
}
