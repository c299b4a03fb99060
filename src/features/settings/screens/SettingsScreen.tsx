import {useTranslation} from 'react-i18next';
import {useDevice, useInstitution, useRecord, useUser} from '@core/hooks';
import {SyncBadge} from '@features/sync';
import {
  AppText,
  Avatar,
  Card,
  GroupLabel,
  Page,
  Row,
  SegmentedControl,
  SettingsGroup,
  SettingsRow,
  Stack,
} from '@shared/components';
import {LANGUAGES} from '@shared/i18n';
import {useSignOut} from '../hooks/useSignOut';

export function SettingsScreen() {
  const {t, i18n} = useTranslation('settings');
  const {appVersion} = useDevice();
  const user = useUser();
  const team = useRecord('team', user.teamId);
  const institution = useInstitution();
  const signOut = useSignOut();

  return (
    <Page title={t('tabs.settings')} right={<SyncBadge />}>
      <Card>
        <Row gap="md">
          <Avatar name={user.name} size={56} />
          <Stack gap="xxs" fill>
            <AppText variant="header">{user.name}</AppText>
            <AppText variant="meta" tone="secondary">
              {[t(`roles.${user.role}`), team?.name]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
            <AppText variant="meta" tone="secondary">
              {user.email}
            </AppText>
          </Stack>
        </Row>
      </Card>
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
      <SettingsGroup>
        <SettingsRow
          icon="sign-out"
          tone="error"
          label={t('signOut.action')}
          onPress={signOut}
        />
      </SettingsGroup>
      <AppText variant="meta" tone="secondary" align="center">
        {t('about', {institution: institution.name, version: appVersion})}
      </AppText>
    </Page>
  );
}
