import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mailLanguage} from '@vereda/domain/accounts/codes';
import {isLastAdministrator} from '@vereda/domain/accounts/roster';
import {ROLES, type User} from '@vereda/domain/records/user';
import {useRecord} from '@core/hooks';
import {
  Button,
  Card,
  Field,
  FormProblem,
  Page,
  SegmentedControl,
  SelectField,
  TextField,
} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {ScreenProps} from '@shared/types/navigation';
import {ConsequencesSheet} from '../components/ConsequencesSheet';
import {NO_TEAM, usePersonForm} from '../hooks/usePersonForm';
import {useRoster} from '../hooks/useRoster';

export function PersonFormScreen({route}: ScreenProps<'PersonForm'>) {
  const {t} = useTranslation('people');
  const errorText = useErrorText();
  const user = useRecord('user', route.params?.id);
  const {users, teams} = useRoster();
  const {form, save, error} = usePersonForm(user, teams, route.params?.role);
  const [leavingRole, setLeavingRole] = useState<User>();
  const {role, teamId, language} = form.typed;
  const isLast = user && isLastAdministrator(user, users);

  const submit = () =>
    user && !user.invited && role !== user.role && form.check()
      ? setLeavingRole(user)
      : save();

  return (
    <Page
      title={t(user ? 'form.editTitle' : 'form.inviteTitle')}
      footer={
        <>
          <FormProblem error={error} mistakes={form.errorCount} />
          <Button
            label={t(user ? 'actions.save' : 'invitation.send')}
            onPress={submit}
          />
        </>
      }>
      <Card gap="lg">
        <TextField
          wraps
          label={t('form.name')}
          autoCapitalize="words"
          autoComplete="off"
          maxLength={120}
          {...form.text('name', t('form.nameMissing'))}
        />
        <TextField
          label={t('form.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          {...form.text('email', t('form.emailInvalid'))}
        />
        <SelectField
          label={t('form.role')}
          options={ROLES.map(value => ({
            value,
            label: t(`roles.${value}`),
            description: t(`duties.${value}`),
          }))}
          value={role}
          onChange={picked => form.change({role: picked})}
          disabled={isLast}
          help={isLast ? errorText('last_admin') : undefined}
        />
        {role !== 'admin' && (
          <SelectField
            label={t('form.team')}
            options={[
              ...teams.map(({id, name}) => ({value: id, label: name})),
              {value: NO_TEAM, label: t('sections.noTeam')},
            ]}
            value={teamId}
            onChange={picked => form.change({teamId: picked})}
            error={
              !teamId && form.errorCount > 0 ? t('form.teamMissing') : undefined
            }
            help={
              teamId === NO_TEAM ? t(`form.withoutTeam.${role}`) : undefined
            }
          />
        )}
        {!user && (
          <Field label={t('form.language')}>
            <SegmentedControl
              label={t('form.language')}
              options={mailLanguage.options.map(value => ({
                value,
                label: t(`languages.${value}`),
              }))}
              value={language}
              onChange={picked => form.change({language: picked})}
            />
          </Field>
        )}
      </Card>
      {leavingRole && (
        <ConsequencesSheet
          awaitsReassignment
          user={leavingRole}
          title={t('newRole.title', {name: leavingRole.name})}
          warning={t(`newRole.from.${leavingRole.role}`)}
          confirmLabel={t('newRole.action')}
          onConfirm={save}
          error={error}
          onClose={() => setLeavingRole(undefined)}
        />
      )}
    </Page>
  );
}
