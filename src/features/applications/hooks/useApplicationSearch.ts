import {useMemo} from 'react';
import {searchMatcher} from '@vereda/domain/text/search';
import {useRecords} from '@core/hooks';
import {
  applicantMatcher,
  filedAt,
  newestFirst,
  useDirectory,
} from '@features/applicants';

const idsOf = (records: {id: string}[]) => new Set(records.map(({id}) => id));

/** Applications by their applicant, product or core reference, the newest first. */
export function useApplicationSearch(query: string) {
  const applications = useRecords('application');
  const applicants = useDirectory();
  const products = useRecords('product');
  const sought = query.trim();
  const sorted = useMemo(
    () => newestFirst(applications, filedAt),
    [applications],
  );

  return useMemo(() => {
    if (!sought) {
      return sorted;
    }
    const matches = searchMatcher(sought);
    const people = idsOf(applicants.filter(applicantMatcher(sought)));
    const kinds = idsOf(products.filter(({name}) => matches(name)));
    return sorted.filter(
      ({applicantId, productId, coreRef}) =>
        people.has(applicantId) ||
        kinds.has(productId) ||
        (coreRef && matches(coreRef)),
    );
  }, [sorted, applicants, products, sought]);
}
