import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {isFinal} from '@vereda/domain/applications/status';
import type {Product} from '@vereda/domain/records/product';
import {ApplicationRow, useHistory} from '@features/applicants';
import {Banner, GroupLabel} from '@shared/components';

const MOST_SHOWN = 2;

interface EarlierApplicationsProps {
  applicantId: string;
  product: Product | undefined;
}

/** A returning applicant's history, led by anything still open for the same product. */
export function EarlierApplications({
  applicantId,
  product,
}: EarlierApplicationsProps) {
  const {t} = useTranslation('applications');
  const navigation = useNavigation();
  const history = useHistory()(applicantId);
  if (history.length === 0) {
    return null;
  }
  const open = history.filter(
    ({productId, status, replacedBy}) =>
      productId === product?.id && !isFinal(status) && !replacedBy,
  );
  const seeAll = {
    label: t('actions.seeAll'),
    onPress: () => navigation.navigate('Applicant', {id: applicantId}),
  };

  return (
    <>
      <GroupLabel
        title={t('start.earlier')}
        action={history.length > MOST_SHOWN ? seeAll : undefined}
      />
      {open.length > 0 && (
        <Banner tone="warning" message={t('start.alreadyOpen')} />
      )}
      {[...new Set([...open, ...history])]
        .slice(0, MOST_SHOWN)
        .map(application => (
          <ApplicationRow
            key={application.id}
            application={application}
            inHistory
          />
        ))}
    </>
  );
}
