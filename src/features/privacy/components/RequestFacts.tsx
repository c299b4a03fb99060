import {useTranslation} from 'react-i18next';
import type {DeletionRequest} from '@vereda/domain/records/deletionRequest';
import {useRecord} from '@core/hooks';
import {DetailRow, Pill, SettingsGroup} from '@shared/components';
import {useFormat} from '@shared/format';
import {useRequestLook} from '../hooks/useRequestLook';

export function RequestFacts({request}: {request: DeletionRequest}) {
  const {t} = useTranslation('privacy');
  const format = useFormat();
  const {pill} = useRequestLook(request);
  const facts = [
    ['askedBy', useRecord('user', request.userId)?.name],
    ['askedAt', format.dateTime(request.createdAt)],
    ['closedBy', useRecord('user', request.closedBy)?.name],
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
