import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Applicant} from '@vereda/domain/records/applicant';
import {
  AppText,
  Avatar,
  Button,
  Card,
  DetailRow,
  Divider,
  Row,
  Stack,
  useToast,
} from '@shared/components';
import {useMayEditApplicants} from '../hooks/useMayEditApplicants';
import {CallButton} from './CallButton';
import {DetailsSheet} from './DetailsSheet';

const LISTED = ['idNumber', 'phone', 'address'] as const;

export function DetailsCard({applicant}: {applicant: Applicant}) {
  const {t} = useTranslation('applicants');
  const toast = useToast();
  const mayEdit = useMayEditApplicants();
  const [isCorrecting, setIsCorrecting] = useState(false);

  return (
    <Card>
      <Row gap="md">
        <Avatar name={applicant.fullName} size={48} />
        <Stack fill>
          <AppText variant="header">{applicant.fullName}</AppText>
        </Stack>
        {applicant.phone ? <CallButton applicant={applicant} /> : null}
      </Row>
      <Stack gap="none">
        {LISTED.filter(key => applicant[key]).map(key => (
          <Stack key={key} gap="none">
            <Divider />
            <DetailRow label={t(`fields.${key}`)} value={applicant[key]} />
          </Stack>
        ))}
        {mayEdit && (
          <Button
            compact
            variant="secondary"
            icon="pencil"
            label={t('details.correct')}
            onPress={() => setIsCorrecting(true)}
          />
        )}
      </Stack>
      {isCorrecting && (
        <DetailsSheet
          applicant={applicant}
          onDone={() => {
            setIsCorrecting(false);
            toast(t('states.saved'));
          }}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Card>
  );
}
