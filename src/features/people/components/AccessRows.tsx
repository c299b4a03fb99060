import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isLastAdministrator} from '@vereda/domain/accounts/roster';
import {changeUser, signOutEverywhere} from '@vereda/domain/accounts/wire';
import type {User} from '@vereda/domain/records/user';
import {useRecords, useServerCommand} from '@core/hooks';
import {SettingsGroup, SettingsRow, useConfirm} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {useToastedCommand} from '../hooks/useToastedCommand';
import {ConsequencesSheet} from './ConsequencesSheet';

function DeactivateSheet({user, onClose}: {user: User; onClose: () => void}) {
  const {t} = useTranslation('people');
  const {run, error} = useServerCommand(changeUser);
  return (
    <ConsequencesSheet
      user={user}
      title={t('deactivate.title', {name: user.name})}
      warning={t(user.invited ? 'deactivate.invited' : 'deactivate.warning')}
      confirmLabel={t('deactivate.action')}
      onConfirm={() => run({params: {id: user.id}, body: {active: false}})}
      error={error}
      onClose={onClose}
    />
  );
}

export function AccessRows({user}: {user: User}) {
  const {t} = useTranslation('people');
  const confirm = useConfirm();
  const errorText = useErrorText();
  const isLast = isLastAdministrator(user, useRecords('user'));
  const signOut = useToastedCommand(signOutEverywhere, t('signOut.done'));
  const reactivate = useToastedCommand(changeUser, t('reactivate.done'));
  const [isDeactivating, setIsDeactivating] = useState(false);
  const params = {id: user.id};

  const isSureTo = (step: 'signOut' | 'reactivate') =>
    confirm({
      title: t(`${step}.title`, {name: user.name}),
      message: t(`${step}.message`),
      confirmLabel: t(`${step}.action`),
    });

  return (
    <>
      <SettingsGroup
        title={t('access')}
        note={isLast ? errorText('last_admin') : undefined}>
        {user.active && !user.invited && (
          <SettingsRow
            icon="sign-out"
            label={t('signOut.action')}
            onPress={async () =>
              (await isSureTo('signOut')) && signOut({params})
            }
          />
        )}
        {user.active && !isLast && (
          <SettingsRow
            icon="ban"
            tone="error"
            label={t('deactivate.action')}
            onPress={() => setIsDeactivating(true)}
          />
        )}
        {!user.active && (
          <SettingsRow
            icon="undo"
            label={t('reactivate.action')}
            onPress={async () =>
              (await isSureTo('reactivate')) &&
              reactivate({params, body: {active: true}})
            }
          />
        )}
      </SettingsGroup>
      {isDeactivating && (
        <DeactivateSheet user={user} onClose={() => setIsDeactivating(false)} />
      )}
    </>
  );
}
