import {useMemo} from 'react';
import type {Application} from '@vereda/domain/records/application';
import {useRecords} from '@core/hooks';
import {filedAt, newestFirst} from '../services/recency';

/** Gives an applicant's applications on this phone, the newest first. */
export function useHistory() {
  const applications = useRecords('application');
  return useMemo(() => {
    const byApplicant = new Map<string | undefined, Application[]>();
    for (const application of applications) {
      const history = byApplicant.get(application.applicantId) ?? [];
      history.push(application);
      byApplicant.set(application.applicantId, history);
    }
    return (applicantId: string | undefined) =>
      newestFirst(byApplicant.get(applicantId) ?? [], filedAt);
  }, [applications]);
}
