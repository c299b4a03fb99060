import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Entity} from '@vereda/domain/sync/entities';
import {needsAttention} from '@core/sync/delivery';
import type {UnsentWork} from '@core/sync/unsentWork';
import {
  AppText,
  ListCard,
  Pill,
  ProgressBar,
  type IconName,
} from '@shared/components';
import {useDeliveryText} from '../hooks/useDeliveryText';
import {useWorkNames} from '../hooks/useWorkNames';
import {WaysOut} from './WaysOut';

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
    | 'Applicant'
    | 'Application'
    | 'AppointmentDetail'
    | 'TemplateEditor'
    | 'Product'
  >
> = {
  applicant: 'Applicant',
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
  const {name, kind, product} = useWorkNames()(work);
  const trouble = useDeliveryText(delivery);

  const meta = [
    name && kind,
    product,
    !record && t('item.deletion'),
    files.length > 0 && t('item.files', {count: files.length}),
  ];
  const sentShare =
    sumOf(files.map(file => file.sentBytes)) /
    sumOf(files.map(file => file.bytes));
  const isStuck = needsAttention(delivery);
  const tone = isStuck ? 'error' : 'neutral';
  const state = work.item?.isRefused
    ? 'refused'
    : isStuck
      ? 'failing'
      : 'waiting';
  const screen = record && SCREENS[entity];

  return (
    <ListCard
      icon={ICONS[entity] ?? 'cloud-upload'}
      tone={tone}
      title={name ?? kind}
      meta={meta.filter(Boolean).join(' · ')}
      pill={<Pill tone={tone} label={t(`item.${state}`)} />}
      footer={work.item && isStuck && <WaysOut work={work} />}
      onPress={screen && (() => navigation.navigate(screen, {id}))}>
      {sentShare > 0 && (
        <ProgressBar label={t('item.filesSent')} value={sentShare} />
      )}
      {trouble ? (
        <AppText variant="meta" tone={isStuck ? 'error' : 'secondary'}>
          {trouble}
        </AppText>
      ) : null}
    </ListCard>
  );
}
