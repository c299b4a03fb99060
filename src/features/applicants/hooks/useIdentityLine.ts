import {useTranslation} from 'react-i18next';
import type {Applicant} from '@vereda/domain/records/applicant';

/** What tells two people of one name apart. */
export function useIdentityLine() {
  const {t} = useTranslation('applicants');
  return ({idNumber, phone}: Applicant) =>
    [t('idLine', {idNumber}), phone.replace(/ /g, '\u00a0')]
      .filter(Boolean)
      .join(' · ');
}
