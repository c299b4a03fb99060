import {useTranslation} from 'react-i18next';
import {useRecord, useUser} from '@core/hooks';
import {
  AppText,
  Button,
  EmptyState,
  GroupLabel,
  Page,
  PersonCard,
  useConfirm,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {Effects} from '../components/Effects';
import {IdentityCard} from '../components/IdentityCard';
import {Outcome} from '../components/Outcome';
import {RequestCard} from '../components/RequestCard';
import {useRequestDeletion} from '../hooks/useRequestDeletion';
import {useRequests} from '../hooks/useRequests';

/** For an applicant, or from Settings for the user themself. */
export function RequestDeletionScreen({route}: ScreenProps<'RequestDeletion'>) {
  const {t} = useTranslation(['privacy', 'applicants']);
  const confirm = useConfirm();
  const requestDeletion = useRequestDeletion();
  const user = useUser();
  const applicantId = route.params?.applicantId;
  const applicant = useRecord('applicant', applicantId);
  const subjectType = applicantId ? 'applicant' : 'user';
  const subjectId = applicantId ?? user.id;
  const name = applicant?.fullName ?? user.name;
  const own = useRequests().filter(({userId}) => userId === user.id);
  const about = own.filter(request => request.subjectId === subjectId);
  const latest = about.find(({status}) => status === 'open') ?? about[0];

  async function ask() {
    const isSure = await confirm({
      title: t(`ask.confirm.${subjectType}`, {name}),
      message: t('ask.confirmHint'),
      confirmLabel: t('ask.send'),
      danger: true,
    });
    if (isSure) {
      requestDeletion({subjectType, subjectId});
    }
  }

  if (applicantId && (!applicant || applicant.erased)) {
    const isDone = latest?.status === 'done';
    return (
      <Page title={t('ask.title')}>
        <EmptyState
          icon={isDone ? 'check' : 'user-o'}
          tone={isDone ? 'success' : 'neutral'}
          title={t(isDone ? 'outcome.done' : 'applicants:gone')}
          message={t(isDone ? 'outcome.doneHint' : 'applicants:goneHint')}
        />
      </Page>
    );
  }

  return (
    <Page
      title={t('ask.title')}
      footer={
        latest?.status !== 'open' && (
          <Button
            variant="danger"
            icon="eraser"
            label={t(`ask.action.${subjectType}`)}
            onPress={ask}
          />
        )
      }>
      {applicant ? (
        <IdentityCard name={name} idNumber={applicant.idNumber} />
      ) : (
        <PersonCard user={user} teams={[]} />
      )}
      {latest && <Outcome request={latest} />}
      <Effects subjectType={subjectType} />
      {!applicantId && user.role !== 'admin' && (
        <>
          <GroupLabel title={t('ask.forApplicants')} />
          {own
            .filter(request => request.subjectType === 'applicant')
            .map(request => (
              <RequestCard key={request.id} request={request} />
            ))}
          <AppText variant="meta" tone="secondary">
            {t('ask.forApplicantsHint')}
          </AppText>
        </>
      )}
    </Page>
  );
}
