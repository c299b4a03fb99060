import {useTranslation} from 'react-i18next';
import {teamsOf} from '@vereda/domain/accounts/roster';
import type {UserActivity} from '@vereda/domain/accounts/wire';
import type {User} from '@vereda/domain/records/user';
import {useRecords} from '@core/hooks';
import {Banner, PersonCard} from '@shared/components';
import {useFormat} from '@shared/format';

interface UserUnderReviewProps {
  user: User;
  activity: UserActivity;
}

export function UserUnderReview({user, activity}: UserUnderReviewProps) {
  const {t} = useTranslation('privacy');
  const format = useFormat();
  const teams = useRecords('team');
  const {lastSyncAt, openWork} = activity;

  return (
    <>
      <PersonCard user={user} teams={teamsOf(user, teams)} />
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
