import {useTranslation} from 'react-i18next';
import {useNow, useServerCommand, useUserNames} from '@core/hooks';
import {
  AppText,
  Button,
  FormProblem,
  ListCard,
  Pill,
  useConfirm,
  useToast,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {revokeApiKey, type ApiKey} from '@vereda/domain/integrations/apiKeys';
import {MINUTE_MS} from '@vereda/domain/time/units';

export function ApiKeyRow({apiKey}: {apiKey: ApiKey}) {
  const {t} = useTranslation('integrations');
  const {id, name, ending, status, createdAt, lastUsedAt} = apiKey;
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const nameOf = useUserNames();
  const {run, error} = useServerCommand(revokeApiKey);
  const confirm = useConfirm();
  const toast = useToast();

  async function revoke() {
    const isSure = await confirm({
      title: t('keys.revokeTitle', {name}),
      message: t('keys.revokeMessage'),
      confirmLabel: t('keys.revoke'),
      danger: true,
    });
    if (isSure && (await run({params: {id}}))) {
      toast(t('keys.revoked'));
    }
  }

  const use = lastUsedAt
    ? t('keys.used', {when: format.relative(lastUsedAt, now)})
    : t('keys.unused');
  const pills = {
    active: <Pill tone={lastUsedAt ? 'success' : 'neutral'} label={use} />,
    suspended: <Pill tone="warning" icon="pause" label={t('keys.suspended')} />,
  };
  const origin = [nameOf(apiKey.createdBy), format.day(createdAt)]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListCard
      icon="key"
      tone={status === 'active' ? 'accent' : 'neutral'}
      title={name}
      meta={`${t('keys.ending', {ending})}\n${origin}`}
      pill={status !== 'revoked' && pills[status]}
      footer={
        status !== 'revoked' && (
          <Button
            compact
            variant="quiet"
            icon="ban"
            label={t('keys.revoke')}
            aria-label={t('keys.revokeNamed', {name})}
            onPress={revoke}
          />
        )
      }>
      {status === 'suspended' && (
        <AppText variant="meta" tone="warning">
          {t('keys.suspendedHint')}
        </AppText>
      )}
      <FormProblem error={error} />
    </ListCard>
  );
}
