import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import {useUser, useUserNames} from '@core/hooks';
import {AppText, ListCard, Pill} from '@shared/components';
import {useFormat} from '@shared/format';
import {useRequestLook} from '../hooks/useRequestLook';

interface RequestCardProps {
  request: DeletionRequest;
  onPress?: () => void;
}

export function RequestCard({request, onPress}: RequestCardProps) {
  const {t} = useTranslation('privacy');
  const format = useFormat();
  const {name, pill} = useRequestLook(request);
  const requester = useUserNames()(request.userId);
  const isOwn = useUser().id === request.userId;
  const when = format.dateTime(request.createdAt);

  return (
    <ListCard
      icon={request.subjectType === 'user' ? 'id-badge' : 'user'}
      tone={request.subjectType === 'user' ? 'accent' : 'info'}
      title={name}
      meta={
        requester && !isOwn && request.userId !== request.subjectId
          ? `${t('through', {name: requester})}\n${when}`
          : when
      }
      pill={<Pill {...pill} />}
      onPress={onPress}>
      {request.rejectionReason && !onPress ? (
        <AppText variant="meta">{request.rejectionReason}</AppText>
      ) : null}
    </ListCard>
  );
}
