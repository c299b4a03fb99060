import {useTranslation} from 'react-i18next';
import type {UserActivity} from '@vereda/domain/accounts/wire';
import type {User} from '@vereda/domain/records/user';
import {Banner} from '@shared/components';
import {useFormat} from '@shared/format';
import {PersonCard} from './PersonCard';

interface UserUnderReviewProps {
  user: User;
  activity: UserActivity;
}

export function UserUnderReview({user, activity}: UserUnderReviewProps) {
  const {t} = useTranslation('privacy');
  const format = useFormat();
  const {lastSyncAt, openWork} = activity;

  return (
    <>
      <PersonCard
        name={user.name}
        detail={`${t(`roles.${user.role}`)}\n${user.email}`}
      />
      {user.active && lastSyncAt ? (
        <Banner
          tone="warning"
          title={t('review.lastSync', {when: format.dateTime(lastSyncAt)})}
          message={t('review.lastSyncHint')}
        />
      ) : null}
      {openWork.visits > 0 && (
        <Banner
          tone="warning"
          icon="calendar"
          title={t('review.openVisits', {count: openWork.visits})}
          message={t('review.openVisitsHint')}
        />
      )}
    </>
  );
}
