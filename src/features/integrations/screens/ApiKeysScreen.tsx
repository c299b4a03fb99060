import {useTranslation} from 'react-i18next';
import {useServerQuery} from '@core/hooks';
import {
  Awaiting,
  EmptyState,
  GroupLabel,
  ListPage,
  Stack,
} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {listApiKeys} from '@vereda/domain/integrations/apiKeys';
import {OutOfDate} from '@features/sync';
import {ApiGuide} from '../components/ApiGuide';
import {ApiKeyRow} from '../components/ApiKeyRow';

export function ApiKeysScreen({navigation}: ScreenProps<'ApiKeys'>) {
  const {t} = useTranslation('integrations');
  const query = useServerQuery(listApiKeys, {});
  const keys = query.data?.keys ?? [];
  const create = {
    icon: 'plus',
    label: t('keys.new'),
    onPress: () => navigation.navigate('NewApiKey'),
  } as const;

  return (
    <ListPage
      title={t('keys.title')}
      action={keys.length > 0 ? create : undefined}
      before={query.data && query.error && <OutOfDate query={query} />}
      items={keys}
      keyOf={({id}) => id}
      groupOf={({status}) =>
        t(status === 'revoked' ? 'keys.former' : 'keys.current')
      }
      renderItem={apiKey => <ApiKeyRow apiKey={apiKey} />}
      onRefresh={query.refetch}
      empty={
        <Awaiting query={query}>
          <EmptyState
            icon="key"
            tone="accent"
            title={t('keys.none')}
            message={t('keys.noneHint')}
            action={create}
          />
        </Awaiting>
      }
      after={
        keys.length > 0 && (
          <Stack gap="md">
            <GroupLabel title={t('keys.forDevelopers')} />
            <ApiGuide />
          </Stack>
        )
      }
    />
  );
}
