import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '@core/hooks';
import {Button, HeroCard, type Action} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import {useConnections, useFailures} from '../hooks/useCore';

export function CoreStatus() {
  const {t} = useTranslation('institution');
  const navigation = useNavigation();
  const errorText = useErrorText();
  const isOnline = useIsOnline();
  const {connections, ...listing} = useConnections();
  const {data, ...failures} = useFailures();
  const error = listing.error ?? failures.error;
  const review = {
    label: t('status.review'),
    onPress: () => navigation.navigate('CoreFailures'),
  };

  function describe(): {title: string; meta: string; action?: Action} {
    if (connections?.length === 0) {
      return {
        title: t('status.unconnected'),
        meta: t('status.unconnectedHint'),
        action: {
          label: t('status.connect'),
          icon: 'plug',
          onPress: () => navigation.navigate('CoreConnection', {}),
        },
      };
    }
    if (error) {
      return {
        title: t('status.unknown'),
        meta: isOnline ? errorText(error) : t('status.offline'),
        action: {
          label: t('actions.tryAgain'),
          onPress: () => Promise.all([listing.refetch(), failures.refetch()]),
        },
      };
    }
    if (!connections || !data) {
      return {title: t('status.checking'), meta: t('status.checkingHint')};
    }
    if (data.total > 0) {
      return {
        title: t('status.failed', {count: data.total}),
        meta: t('status.failedHint'),
        action: review,
      };
    }
    if (data.stalled) {
      return {
        title: t('status.stalled', {count: data.stalled.count}),
        meta: t('status.stalledHint'),
        action: review,
      };
    }
    return {title: t('failures.none'), meta: t('failures.noneHint')};
  }

  const {action, ...words} = describe();
  return (
    <HeroCard eyebrow={t('status.eyebrow')} {...words}>
      {action && <Button variant="inverse" {...action} />}
    </HeroCard>
  );
}
