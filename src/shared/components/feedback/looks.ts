import type {ApplicationStatus} from '@vereda/domain/records/application';
import type {AppointmentStatus} from '@vereda/domain/records/appointment';
import type {ProductType} from '@vereda/domain/records/product';
import type {Tone} from '@shared/constants/theme';
import type {IconName} from '../base/Icon';

export interface Look {
  tone: Tone;
  icon: IconName;
}

export const APPLICATION_STATUS_LOOKS: Record<ApplicationStatus, Look> = {
  draft: {tone: 'neutral', icon: 'pencil'},
  queued: {tone: 'warning', icon: 'clock-o'},
  submitted: {tone: 'info', icon: 'paper-plane'},
  qualifying: {tone: 'info', icon: 'hourglass-half'},
  approved: {tone: 'success', icon: 'check'},
  declined: {tone: 'error', icon: 'times'},
  referred: {tone: 'accent', icon: 'eye'},
  error: {tone: 'error', icon: 'exclamation-triangle'},
};

export const APPOINTMENT_STATUS_LOOKS: Record<AppointmentStatus, Look> = {
  scheduled: {tone: 'neutral', icon: 'calendar-o'},
  confirmed: {tone: 'info', icon: 'calendar-check-o'},
  checkedIn: {tone: 'accent', icon: 'map-marker'},
  completed: {tone: 'success', icon: 'check'},
  noShow: {tone: 'warning', icon: 'user-times'},
  cancelled: {tone: 'error', icon: 'ban'},
};

export const PRODUCT_ICONS: Record<ProductType, IconName> = {
  loan: 'money',
  savings: 'bank',
  card: 'credit-card',
  insurance: 'umbrella',
  other: 'file-text-o',
};
