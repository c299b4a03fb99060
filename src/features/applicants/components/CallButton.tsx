import {useTranslation} from 'react-i18next';
import type {Applicant} from '@vereda/domain/records/applicant';
import {useDevice} from '@core/hooks';
import {IconButton, useToast} from '@shared/components';

export function CallButton({applicant}: {applicant: Applicant}) {
  const {t} = useTranslation('applicants');
  const {links} = useDevice();
  const toast = useToast();
  return (
    <IconButton
      icon="phone"
      tone="info"
      label={t('call', {name: applicant.fullName})}
      onPress={() =>
        links
          .open(`tel:${applicant.phone.replace(/[^+\d]/g, '')}`)
          .catch(() => toast(t('cannotCall'), 'error'))
      }
    />
  );
}
