import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {teamsRelyingOn} from '@vereda/domain/accounts/roster';
import type {User} from '@vereda/domain/records/user';
import {
  Banner,
  Button,
  Checkbox,
  FormProblem,
  Sheet,
  Stack,
} from '@shared/components';
import {useActivity} from '../hooks/useActivity';
import {useRoster} from '../hooks/useRoster';
import {Activity} from './Activity';

interface ConsequencesSheetProps {
  user: User;
  title: string;
  warning: string;
  confirmLabel: string;
  /** Cannot be confirmed while the user has open visits. */
  awaitsReassignment?: boolean;
  /** Gives something truthy once it is done. */
  onConfirm: () => Promise<unknown>;
  error: unknown;
  onClose: () => void;
}

/** Shows what a user would leave behind, before they lose their role or their access. */
export function ConsequencesSheet({
  user,
  title,
  warning,
  confirmLabel,
  awaitsReassignment,
  onConfirm,
  error,
  onClose,
}: ConsequencesSheetProps) {
  const {t} = useTranslation('people');
  const {users, teams} = useRoster();
  const {data} = useActivity(user);
  const [isUnderstood, setIsUnderstood] = useState(false);
  const visitCount = user.role === 'agent' ? (data?.openWork.visits ?? 0) : 0;
  const isBlocked = awaitsReassignment && visitCount > 0;
  const leftAlone = teamsRelyingOn(user, teams, users).map(({name}) => name);

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        isBlocked ? (
          <Button
            variant="secondary"
            label={t('actions.goBack')}
            onPress={onClose}
          />
        ) : (
          <>
            <Checkbox
              label={t('understood')}
              value={isUnderstood}
              onChange={setIsUnderstood}
            />
            <FormProblem error={error} />
            <Button
              variant="danger"
              label={confirmLabel}
              disabled={!data || !isUnderstood}
              onPress={async () => (await onConfirm()) && onClose()}
            />
          </>
        )
      }>
      <Stack gap="sm">
        <Banner tone="error" message={warning} />
        {visitCount > 0 && (
          <Banner
            tone="warning"
            message={t('stranded.visits', {count: visitCount})}
          />
        )}
        {leftAlone.length > 0 && (
          <Banner
            tone="warning"
            message={t('stranded.teams', {
              count: leftAlone.length,
              teams: leftAlone.join(', '),
            })}
          />
        )}
        <Activity user={user} />
      </Stack>
    </Sheet>
  );
}
