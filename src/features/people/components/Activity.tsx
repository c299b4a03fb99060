import {Fragment} from 'react';
import {View} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {User} from '@vereda/domain/records/user';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {useNow} from '@core/hooks';
import {Banner, DetailRow, Divider} from '@shared/components';
import {useFormat} from '@shared/format';
import {useErrorText} from '@shared/hooks/useErrorText';
import {useActivity} from '../hooks/useActivity';

const OPEN_WORK = ['visits', 'drafts', 'undecided'] as const;

/** A user's last sync and, for an agent, their open work. */
export function Activity({user}: {user: User}) {
  const {t} = useTranslation('people');
  const format = useFormat();
  const errorText = useErrorText();
  const now = useNow(MINUTE_MS);
  const {data, error, refetch} = useActivity(user);

  if (error) {
    return (
      <Banner
        tone="warning"
        message={errorText(error)}
        action={{label: t('actions.tryAgain'), onPress: refetch}}
      />
    );
  }
  const lastSync = data?.lastSyncAt
    ? format.relative(data.lastSyncAt, now)
    : t('activity.never');
  return (
    <View>
      <DetailRow
        label={t('activity.lastSync')}
        value={data ? lastSync : t('states.loading')}
      />
      {user.role === 'agent' &&
        OPEN_WORK.map(kind => (
          <Fragment key={kind}>
            <Divider />
            <DetailRow
              label={t(`activity.${kind}`)}
              value={data ? format.number(data.openWork[kind]) : '…'}
            />
          </Fragment>
        ))}
    </View>
  );
}
