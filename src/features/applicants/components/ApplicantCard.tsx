import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Applicant} from '@vereda/domain/records/applicant';
import {ListCard} from '@shared/components';
import {useIdentityLine} from '../hooks/useIdentityLine';
import {CallButton} from './CallButton';

/** Whom a visit or an application is for. It leads to their details and history. */
export function ApplicantCard({applicant}: {applicant: Applicant | undefined}) {
  const {t} = useTranslation('applicants');
  const navigation = useNavigation();
  const identityLine = useIdentityLine();
  if (!applicant || applicant.erased) {
    return <ListCard icon="eraser" tone="neutral" title={t('erased')} />;
  }
  return (
    <ListCard
      avatar={applicant.fullName}
      title={applicant.fullName}
      meta={identityLine(applicant)}
      actions={applicant.phone ? <CallButton applicant={applicant} /> : null}
      onPress={() => navigation.navigate('Applicant', {id: applicant.id})}
    />
  );
}
