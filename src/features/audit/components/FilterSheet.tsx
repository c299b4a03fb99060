import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type AuditFilter} from '@vereda/domain/privacy/auditLog';
import {useRecords} from '@core/hooks';
import {Button, DateField, Row, SelectField, Sheet} from '@shared/components';
import {reportDay} from '@vereda/domain/records/values';
import {byLabel} from '@vereda/domain/text/order';

export type Narrowing = Omit<AuditFilter, 'topic'>;

interface FilterSheetProps {
  value: Narrowing;
  onClose: (value: Narrowing) => void;
}

export function FilterSheet({value, onClose}: FilterSheetProps) {
  const {t} = useTranslation('audit');
  const users = useRecords('user');
  const [userId, setUserId] = useState(value.userId ?? '');
  const [until, setUntil] = useState(value.until ?? '');
  const [wasTried, setWasTried] = useState(false);
  const isBadDay = until !== '' && !reportDay.safeParse(until).success;

  function apply() {
    setWasTried(true);
    if (!isBadDay) {
      onClose({userId: userId || undefined, until: until || undefined});
    }
  }

  return (
    <Sheet
      visible
      title={t('filter.title')}
      onClose={() => onClose(value)}
      footer={
        <Row wrap>
          <Button
            fill
            variant="secondary"
            label={t('filter.clear')}
            onPress={() => onClose({})}
          />
          <Button fill label={t('actions.apply')} onPress={apply} />
        </Row>
      }>
      <SelectField
        label={t('filter.person')}
        help={t('filter.personHelp')}
        options={[
          {value: '', label: t('filter.everyone')},
          ...users
            .map(({id, name, erased}) => ({
              value: id,
              label: erased ? t('erasedUser') : name,
            }))
            .sort(byLabel),
        ]}
        value={userId}
        onChange={setUserId}
      />
      <DateField
        optional
        label={t('filter.until')}
        error={wasTried && isBadDay ? t('filter.badDay') : undefined}
        value={until}
        onChange={setUntil}
      />
    </Sheet>
  );
}
