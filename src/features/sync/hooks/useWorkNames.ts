import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {applicantIdOf, type Entry} from '@core/records/entry';

/** Says whom or what an unsent record is about, what kind it is, and for which product. */
export function useWorkNames() {
  const {t} = useTranslation('sync');
  const {records} = useWorkspace();

  return (entry: Entry) => {
    const held: {
      id?: string;
      name?: string;
      status?: string;
      productId?: string;
    } = entry.record ?? entry.theirs ?? {};
    const applicant = records.get('applicant', applicantIdOf(entry) ?? '');
    const isDraft = entry.entity === 'application' && held.status === 'draft';
    return {
      name: applicant?.fullName ?? held.name,
      kind: t(isDraft ? 'applicationStatus.draft' : `entities.${entry.entity}`),
      product: records.get('product', held.productId ?? '')?.name,
    };
  };
}
