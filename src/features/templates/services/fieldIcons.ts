import type {IconName} from '@shared/components';
import type {FieldType} from '@vereda/domain/records/formTemplate';

export const FIELD_ICONS: Record<FieldType, IconName> = {
  text: 'font',
  number: 'hashtag',
  currency: 'money',
  date: 'calendar',
  select: 'dot-circle-o',
  multiselect: 'check-square-o',
  phone: 'phone',
  idNumber: 'id-card-o',
  photo: 'camera',
  signature: 'pencil',
  geo: 'map-marker',
};
