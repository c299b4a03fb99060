import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Appointment} from '@vereda/domain/records/appointment';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {visitEnd} from '@vereda/domain/visits/overlap';
import {canStep} from '@vereda/domain/visits/steps';
import {useNow, useRecord} from '@core/hooks';
import {NotesPill} from '@features/notes';
import {CheckInFlags} from '@features/visits';
import {
  AppointmentStatusPill,
  AppText,
  Button,
  Card,
  Row,
  Stack,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useVisitSteps} from '../hooks/useVisitSteps';

export function VisitSummary({visit}: {visit: Appointment}) {
  const {t} = useTranslation('appointments');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const product = useRecord('product', visit.productId);
  const {confirm} = useVisitSteps(visit);
  return (
    <Card>
      <Stack gap="xxs">
        <AppText variant="group" tone="secondary">
          {format.dayLabel(visit.start, now)}
        </AppText>
        <AppText variant="figure">
          {format.time(visit.start)} – {format.time(visitEnd(visit))}
        </AppText>
        {product && <AppText tone="secondary">{product.name}</AppText>}
      </Stack>
      <Row wrap justify="space-between">
        <Row wrap gap="xs" style={styles.pills}>
          <AppointmentStatusPill status={visit.status} />
          <CheckInFlags checkIn={visit.checkIn} />
          <NotesPill subjectId={visit.id} />
        </Row>
        {canStep(visit.status, 'confirmed') && (
          <Button
            compact
            variant="secondary"
            icon="check"
            label={t('confirm.action')}
            onPress={confirm}
          />
        )}
      </Row>
      {visit.cancelReason ? (
        <AppText>
          <AppText variant="strong">{t('cancel.reason')}: </AppText>
          {visit.cancelReason}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({pills: {flexShrink: 1}});
