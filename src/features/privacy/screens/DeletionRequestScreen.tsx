import {useTranslation} from 'react-i18next';
import {useRecord, useUserNames} from '@core/hooks';
import {Banner, GonePage, Page} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {Outcome} from '../components/Outcome';
import {RequestFacts} from '../components/RequestFacts';
import {ReviewPage} from '../components/ReviewPage';

export function DeletionRequestScreen({route}: ScreenProps<'DeletionRequest'>) {
  const {t} = useTranslation('privacy');
  const request = useRecord('deletionRequest', route.params.id);
  const nameOf = useUserNames();

  if (!request) {
    return (
      <GonePage
        header={t('review.title')}
        icon="eraser"
        title={t('review.gone')}
      />
    );
  }
  if (request.status === 'open') {
    return <ReviewPage request={request} />;
  }
  return (
    <Page title={t('review.title')} subtitle={nameOf(request.subjectId)}>
      {request.status === 'done' ? (
        <Banner
          tone="success"
          title={t('outcome.done')}
          message={t(`review.doneHint.${request.subjectType}`)}
        />
      ) : (
        <Outcome request={request} />
      )}
      <RequestFacts request={request} />
    </Page>
  );
}
