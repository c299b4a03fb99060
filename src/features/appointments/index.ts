import type {Screens} from '@shared/types/navigation';
import {AppointmentDetailScreen} from './screens/AppointmentDetailScreen';
import {AppointmentsScreen} from './screens/AppointmentsScreen';
import {NewAppointmentScreen} from './screens/NewAppointmentScreen';
import {RescheduleScreen} from './screens/RescheduleScreen';

declare module '@shared/types/navigation' {
  interface Routes {
    Reschedule: {id: string};
  }
}

export const appointmentsScreens = {
  Appointments: AppointmentsScreen,
  AppointmentDetail: AppointmentDetailScreen,
  NewAppointment: NewAppointmentScreen,
  Reschedule: RescheduleScreen,
} satisfies Screens;
