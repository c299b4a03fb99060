import {useTranslation} from 'react-i18next';
import type {Appointment} from '@vereda/domain/records/appointment';
import {formatPoint} from '@vereda/domain/text/coordinates';
import {useDirections} from '@features/visits';
import {AppText, Button, Card, Row} from '@shared/components';
import {PlaceMap} from './PlaceMap';

export function PlaceCard({visit}: {visit: Appointment}) {
  const {t} = useTranslation('route');
  const navigateTo = useDirections();
  const {address, checkIn} = visit;
  return (
    <Card>
      <PlaceMap
        point={visit}
        stoodAt={checkIn?.flags.includes('distant') ? checkIn.fix : undefined}
      />
      {address ? <AppText variant="strong">{address}</AppText> : null}
      <Row wrap justify="space-between">
        <AppText variant="meta" tone="secondary" selectable>
          {formatPoint(visit)}
        </AppText>
        <Button
          compact
          variant="secondary"
          icon="location-arrow"
          label={t('navigate')}
          onPress={() => navigateTo(visit)}
        />
      </Row>
    </Card>
  );
}
