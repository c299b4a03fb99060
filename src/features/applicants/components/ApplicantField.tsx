import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Applicant} from '@vereda/domain/records/applicant';
import {
  AppText,
  Avatar,
  Button,
  Field,
  PickerField,
  Row,
  Stack,
} from '@shared/components';
import {useIdentityLine} from '../hooks/useIdentityLine';
import {useMayEditApplicants} from '../hooks/useMayEditApplicants';
import {usePickedApplicant} from '../hooks/usePickedApplicant';
import {DetailsSheet} from './DetailsSheet';
import {FindApplicantSheet} from './FindApplicantSheet';

interface ApplicantFieldProps {
  value: Applicant | undefined;
  /** A new applicant is not stored yet: `keepApplicant` and `recordConsent` do that. */
  onChange: (applicant: Applicant) => void;
  error?: string;
}

type Task = {name: 'find' | 'add' | 'correct'; query?: string};

/** Picks someone whom this phone holds, or takes down a new applicant. */
export function ApplicantField({value, onChange, error}: ApplicantFieldProps) {
  const {t} = useTranslation('applicants');
  const identityLine = useIdentityLine();
  const mayEdit = useMayEditApplicants();
  const applicant = usePickedApplicant(value);
  const [task, setTask] = useState<Task>();
  const close = () => setTask(undefined);

  function pick(picked: Applicant) {
    onChange(picked);
    close();
  }

  return (
    <Stack gap="sm">
      {applicant ? (
        <Field label={t('applicant')} error={error}>
          <Row gap="md">
            <Avatar name={applicant.fullName} />
            <Stack gap="none" fill>
              <AppText variant="title">{applicant.fullName}</AppText>
              <AppText variant="meta" tone="secondary">
                {identityLine(applicant)}
              </AppText>
            </Stack>
          </Row>
        </Field>
      ) : (
        <PickerField
          label={t('applicant')}
          text={undefined}
          placeholder={t('find.search')}
          icon="search"
          error={error}
          onPress={() => setTask({name: 'find'})}
        />
      )}
      <Row wrap>
        {mayEdit && (
          <Button
            compact
            variant="secondary"
            icon={applicant ? 'pencil' : 'user-plus'}
            label={t(applicant ? 'details.correct' : 'details.add')}
            onPress={() => setTask({name: applicant ? 'correct' : 'add'})}
          />
        )}
        {applicant && (
          <Button
            compact
            variant="quiet"
            label={t('find.change')}
            onPress={() => setTask({name: 'find'})}
          />
        )}
      </Row>

      {task?.name === 'find' && (
        <FindApplicantSheet
          onPick={pick}
          onAdd={mayEdit ? query => setTask({name: 'add', query}) : undefined}
          onClose={close}
        />
      )}
      {task?.name === 'add' && (
        <DetailsSheet query={task.query} onDone={pick} onClose={close} />
      )}
      {task?.name === 'correct' && applicant && (
        <DetailsSheet applicant={applicant} onDone={pick} onClose={close} />
      )}
    </Stack>
  );
}
