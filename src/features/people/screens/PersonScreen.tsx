import {useTranslation} from 'react-i18next';
import {teamsOf} from '@vereda/domain/accounts/roster';
import {useRecord, useRecords} from '@core/hooks';
import {
  Banner,
  Button,
  Card,
  GonePage,
  Page,
  PersonCard,
} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {ScreenProps} from '@shared/types/navigation';
import {AccessRows} from '../components/AccessRows';
import {Activity} from '../components/Activity';
import {InvitationBanner} from '../components/InvitationBanner';
import {toneOf} from '../services/directory';

export function PersonScreen({navigation, route}: ScreenProps<'Person'>) {
  const {t} = useTranslation('people');
  const errorText = useErrorText();
  const user = useRecord('user', route.params.id);
  const teams = useRecords('team');

  if (!user || user.erased) {
    return (
      <GonePage
        header={t('person')}
        icon="user-times"
        title={errorText(user ? 'erased' : 'not_found')}
      />
    );
  }
  return (
    <Page title={t('person')}>
      <PersonCard user={user} teams={teamsOf(user, teams)} tone={toneOf(user)}>
        <Button
          compact
          variant="secondary"
          icon="pencil"
          label={t('form.editTitle')}
          onPress={() => navigation.navigate('PersonForm', route.params)}
        />
      </PersonCard>
      {!user.active && (
        <Banner tone="warning" icon="ban" message={t('deactivate.state')} />
      )}
      {user.active && user.invited && <InvitationBanner user={user} />}
      {!user.invited && (
        <Card title={t('activity.title')} gap="xs">
          <Activity user={user} />
        </Card>
      )}
      <AccessRows user={user} />
    </Page>
  );
}
