import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Entity} from '@vereda/domain/sync/entities';
import {useRecord, useWorkspace} from '@core/hooks';
import {applicantIdOf} from '@core/records/entry';
import {needsAttention} from '@core/sync/delivery';
import {dependentsOf, discardWithDependents} from '@core/sync/parents';
import type {UnsentWork} from '@core/sync/unsentWork';
import {
  AppText,
  Button,
  ListCard,
  Pill,
  ProgressBar,
  Row,
  Stack,
  useConfirm,
  type IconName,
} from '@shared/components';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useDeliveryText} from '../hooks/useDeliveryText';

const ICONS: Partial<Record<Entity, IconName>> = {
  applicant: 'user',
  application: 'file-text',
  appointment: 'calendar',
  note: 'comment',
  shift: 'location-arrow',
};

const SCREENS: Partial<
  Record<
    Entity,
    'Application' | 'AppointmentDetail' | 'TemplateEditor' | 'Product'
  >
> = {
  application: 'Application',
  appointment: 'AppointmentDetail',
  formTemplate: 'TemplateEditor',
  product: 'Product',
};

const sumOf = (numbers: number[]) =>
  numbers.reduce((sum, number) => sum + number, 0);

export function UnsentCard({work}: {work: UnsentWork}) {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const {entity, id, record, files, delivery} = work;
  const applicant = useRecord('applicant', applicantIdOf(work));
  const trouble = useDeliveryText(delivery);

  const isDraft =
    entity === 'application' &&
    record &&
    'status' in record &&
    record.status === 'draft';
  const kind = isDraft ? t('applicationStatus.draft') : t(`entities.${entity}`);
  const name =
    applicant?.fullName ??
    (record && 'name' in record ? record.name : undefined);
  const meta = [
    name && kind,
    !record && t('item.deletion'),
    files.length > 0 && t('item.files', {count: files.length}),
  ];
  const sentShare =
    sumOf(files.map(file => file.sentBytes)) /
    sumOf(files.map(file => file.bytes));
  const tone = needsAttention(delivery) ? 'error' : 'neutral';
  const state = delivery.isRefused
    ? 'refused'
    : tone === 'error'
      ? 'failing'
      : 'waiting';
  const screen = record && SCREENS[entity];

  return (
    <Stack gap="sm">
      <ListCard
        icon={ICONS[entity] ?? 'cloud-upload'}
        tone={tone}
        title={name ?? kind}
        meta={meta.filter(Boolean).join(' · ')}
        pill={<Pill tone={tone} label={t(`item.${state}`)} />}
        onPress={screen && (() => navigation.navigate(screen, {id}))}>
        {sentShare > 0 && (
          <ProgressBar label={t('item.filesSent')} value={sentShare} />
        )}
        {trouble ? (
          <AppText
            variant="meta"
            tone={tone === 'error' ? 'error' : 'secondary'}>
            {trouble}
          </AppText>
        ) : null}
      </ListCard>
      {work.item && needsAttention(delivery) && <WaysOut work={work} />}
    </Stack>
  );
}

function WaysOut({work}: {work: UnsentWork}) {
  const {t} = useTranslation('sync');
  const {records, sync} = useWorkspace();
  const confirm = useConfirm();
  const trySaving = useTrySaving();

  async function discard() {
    const count = dependentsOf(records, work).length;
    const isSure = await confirm({
      title: t('item.discardTitle'),
      message:
        count > 0
          ? t('item.discardWithDependents', {count})
          : t('item.discardMessage'),
      confirmLabel: t('actions.discard'),
      danger: true,
    });
    if (isSure) {
      trySaving(() => discardWithDependents(records, work));
    }
  }

  return (
    <Row gap="sm" justify="flex-end">
      <Button
        compact
        variant="quiet"
        label={t('actions.discard')}
        onPress={discard}
      />
      <Button
        compact
        variant="secondary"
        label={t('item.sendAgain')}
        onPress={() => trySaving(() => sync.sendAgain(work.entity, work.id))}
      />
    </Row>
  );
}
