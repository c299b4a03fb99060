import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import {
  Awaiting,
  Button,
  Columns,
  FormProblem,
  Page,
  Row,
  Stack,
} from '@shared/components';
import {useReview} from '../hooks/useReview';
import {Effects} from './Effects';
import {HoldingsCard} from './HoldingsCard';
import {Outcome} from './Outcome';
import {RejectSheet} from './RejectSheet';
import {RequestFacts} from './RequestFacts';
import {UserUnderReview} from './UserUnderReview';

export function ReviewPage({request}: {request: DeletionRequest}) {
  const {t} = useTranslation('privacy');
  const {name, isSent, user, holdings, activity, query, erase, eraseError} =
    useReview(request);
  const [isRejecting, setIsRejecting] = useState(false);

  if (!query.data) {
    return (
      <Page title={t('review.title')} subtitle={isSent ? undefined : name}>
        {isSent ? <Awaiting query={query} /> : <Outcome request={request} />}
      </Page>
    );
  }
  return (
    <Page
      wide
      title={t('review.title')}
      footer={
        <>
          <FormProblem error={eraseError} />
          <Row wrap>
            <Button
              fill
              variant="secondary"
              label={t('review.reject')}
              onPress={() => setIsRejecting(true)}
            />
            <Button
              fill
              variant="danger"
              label={t('review.erase')}
              onPress={erase}
            />
          </Row>
        </>
      }>
      <Columns>
        <Stack>
          {holdings && <HoldingsCard holdings={holdings} />}
          {user && activity && (
            <UserUnderReview user={user} activity={activity} />
          )}
        </Stack>
        <Stack>
          <Effects subjectType={request.subjectType} />
          <RequestFacts request={request} />
        </Stack>
      </Columns>
      {isRejecting && (
        <RejectSheet id={request.id} onClose={() => setIsRejecting(false)} />
      )}
    </Page>
  );
}
