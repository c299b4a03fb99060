import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import {useRecords, useWorkspace} from '@core/hooks';
import {useOpenApplication} from '@features/applicants';
import {Banner} from '@shared/components';
import {rivalOf} from '@features/applicants/services/standing';
import {useWarmGps} from '../hooks/useWarmGps';
import {LoanEstimate} from './LoanEstimate';

/** What the review step adds to the answers. */
export function DraftReview({application}: {application: Application}) {
  const {t} = useTranslation('applications');
  const open = useOpenApplication();
  const {records} = useWorkspace();
  useRecords('application');
  const rival = rivalOf(records, application);

  useWarmGps();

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
