import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {teamsOf} from '@vereda/domain/accounts/roster';
import {
  useDevice,
  useInstitution,
  useRecords,
  useSession,
  useUser,
  useWorkspace,
} from '@core/hooks';
import {SyncBadge} from '@features/sync';
import {
  AppText,
  Banner,
  Columns,
  GroupLabel,
  Page,
  PersonCard,
  SegmentedControl,
  SettingsGroup,
  SettingsRow,
} from '@shared/components';
import {LANGUAGES} from '@shared/i18n';
import type {ScreenProps} from '@shared/types/navigation';
import {SignOutSheet} from '../components/SignOutSheet';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t, i18n} = useTranslation('settings');
  const {appVersion} = useDevice();
  const session = useSession();
  const user = useUser();
  const teams = useRecords('team');
  const institution = useInstitution();
  const {pin} = useStore(useWorkspace().credentials.state);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Page wide title={t('tabs.settings')} right={<SyncBadge />}>
      <Columns>
        <>
          <PersonCard user={user} teams={teamsOf(user, teams)}>
            {user.role === 'agent' && !user.teamId && (
              <Banner message={t('noTeam')} />
            )}
          </PersonCard>
          <GroupLabel title={t('language')} />
          <SegmentedControl
            label={t('language')}
            options={LANGUAGES.map(value => ({
              value,
              label: t(`languages.${value}`),
            }))}
            value={i18n.language}
            onChange={language => i18n.changeLanguage(language)}
          />
        </>
        <>
          <SettingsGroup title={t('security')}>
            <SettingsRow
              instant
              icon="lock"
              label={t('lockNow')}
              onPress={() => session.lock()}
            />
            <SettingsRow
              icon="th"
              label={t(pin ? 'changePin' : 'setPin')}
              onPress={() => navigation.navigate('Pin')}
            />
            <SettingsRow
              icon="key"
              label={t('changePassword')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
          </SettingsGroup>
          <SettingsGroup title={t('account')}>
            <SettingsRow
              icon="eraser"
              label={t('requestDeletion')}
              onPress={() => navigation.navigate('RequestDeletion')}
            />
            <SettingsRow
              icon="sign-out"
              tone="error"
              label={t('signOut.sent.action')}
              onPress={() => setIsSigningOut(true)}
            />
          </SettingsGroup>
        </>
      </Columns>
      <AppText variant="meta" tone="secondary" align="center">
        {t('about', {institution: institution.name, version: appVersion})}
      </AppText>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Page>
  );
}
