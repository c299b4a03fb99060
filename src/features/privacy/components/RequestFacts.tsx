import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import {useUserNames} from '@core/hooks';
import {DetailRow, Pill, SettingsGroup} from '@shared/components';
import {useFormat} from '@shared/format';
import {useRequestLook} from '../hooks/useRequestLook';

export function RequestFacts({request}: {request: DeletionRequest}) {
  const {t} = useTranslation('privacy');
  const nameOf = useUserNames();
  const format = useFormat();
  const {pill} = useRequestLook(request);
  const facts = [
    ['askedBy', nameOf(request.userId)],
    ['askedAt', format.dateTime(request.createdAt)],
    ['closedBy', nameOf(request.closedBy)],
    ['closedAt', request.closedAt && format.dateTime(request.closedAt)],
  ] as const;

  return (
    <SettingsGroup title={t('facts.title')}>
      <DetailRow label={t('facts.status')} value={<Pill {...pill} />} />
      {facts.map(([fact, value]) =>
        value ? (
          <DetailRow key={fact} label={t(`facts.${fact}`)} value={value} />
        ) : null,
      )}
    </SettingsGroup>
  );
}
