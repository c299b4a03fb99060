import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  Columns,
  SegmentedControl,
  Stack,
  TextField,
} from '@shared/components';
import {
  ADAPTER_KINDS,
  MAX_CONCURRENCY,
  MAX_TIMEOUT_SECONDS,
} from '@vereda/domain/coreBanking/connection';
import type {Form} from '@shared/hooks/useForm';
import type {TypedConnection} from '../services/connectionForm';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

interface ConnectionFieldsProps {
  form: Form<TypedConnection>;
  hasSecret: boolean;
  /** Follows the last card. */
  children: ReactNode;
}

export function ConnectionFields({
  form: {typed, text, change},
  hasSecret,
  children,
}: ConnectionFieldsProps) {
  const {t} = useTranslation('institution');
  const {kind} = typed;

  return (
    <Columns>
      <Stack>
        <SegmentedControl
          label={t('connection.kind')}
          options={ADAPTER_KINDS.map(value => ({
            value,
            label: t(`kinds.${value}.name`),
          }))}
          value={kind}
          onChange={chosen => change({kind: chosen})}
        />
        <Card gap="lg">
          <AppText variant="meta" tone="secondary">
            {t(`kinds.${kind}.about`)}
          </AppText>
          <TextField
            wraps
            label={t('connection.name')}
            maxLength={80}
            {...text('name', t('needsName'))}
          />
          <TextField
            wraps
            label={t('connection.address')}
            help={t(`kinds.${kind}.addressHelp`)}
            placeholder="https://"
            inputMode="url"
            {...VERBATIM}
            {...text('baseUrl', t('connection.needsAddress'))}
          />
          {kind === 'fineract' && (
            <TextField
              label={t('connection.username')}
              help={t('connection.usernameHelp')}
              {...VERBATIM}
              {...text('username', t('connection.needsUsername'))}
            />
          )}
          <TextField
            label={t(`kinds.${kind}.secret`)}
            help={t(
              hasSecret ? 'connection.secretKept' : 'connection.secretHelp',
            )}
            placeholder={hasSecret ? '••••••••' : undefined}
            password
            {...VERBATIM}
            {...text('secret', t(`kinds.${kind}.needsSecret`))}
          />
        </Card>
      </Stack>
      <Stack>
        {kind === 'fineract' && (
          <Card gap="lg" title={t('connection.clients')}>
            <TextField
              label={t('connection.tenant')}
              {...VERBATIM}
              {...text('tenant', t('connection.needsTenant'))}
            />
            <TextField
              label={t('connection.office')}
              help={t('connection.officeHelp')}
              inputMode="numeric"
              {...text('officeId', t('connection.needsOffice'))}
            />
            <TextField
              label={t('connection.idType')}
              help={t('connection.idTypeHelp')}
              maxLength={100}
              {...text('idType', t('connection.needsIdType'))}
            />
          </Card>
        )}
        <Card gap="lg" title={t('connection.limits')}>
          <TextField
            label={t('connection.timeout')}
            suffix={t('connection.seconds')}
            inputMode="numeric"
            {...text(
              'timeoutSeconds',
              t('needsWhole', {max: MAX_TIMEOUT_SECONDS}),
            )}
          />
          <TextField
            label={t('connection.concurrency')}
            help={t('connection.concurrencyHelp')}
            inputMode="numeric"
            {...text('concurrency', t('needsWhole', {max: MAX_CONCURRENCY}))}
          />
        </Card>
        {children}
      </Stack>
    </Columns>
  );
}
