import type {JSONColumnType, Selectable} from 'kysely';
import type {
  Appointment,
  AppointmentHistoryEntry,
  AppointmentStatus,
  CheckInFlag,
} from '@vereda/domain/records/appointment';
import type {Fix} from '@vereda/domain/records/values';
import type {Tables} from '../platform/database/connect';
import {sealedJson} from '../platform/sealing/seal';

export const sealedDetails =
  sealedJson<Pick<Appointment, 'address' | 'lat' | 'lng' | 'cancelReason'>>(
    'appointment',
  );

export const sealedFix = sealedJson<Fix>('checkInFix');

declare module '../platform/database/connect' {
  interface Tables {
    appointments: {
      id: string;
      applicantId: string;
      agentId: string;
      productId: string | null;
      start: string;
      durationMin: number;
      status: AppointmentStatus;
      routeOrder: number | null;
      checkedInAt: string | null;
      checkInDistanceM: number | null;
      checkInFlags: CheckInFlag[];
      history: JSONColumnType<AppointmentHistoryEntry[]>;
      /** Null once the applicant is erased. */
      sealedDetails: Buffer | null;
      /** Apart, so that erasing the agent takes it too. */
      sealedFix: Buffer | null;
      updatedAt: string;
      edit: NonNullable<Appointment['edit']> | null;
    };
    /** Every order that arrived, so that none is carried out twice. */
    reassignments: {
      id: string;
      appointmentId: string;
      supervisorId: string;
      edit: NonNullable<Appointment['edit']> | null;
      at: string;
    };
  }
}

export type VisitRow = Selectable<Tables['appointments']>;

export const migrations = {
  '001-h-visits': `
    create table appointments (
      id uuid primary key,
      applicant_id uuid not null references applicants,
      agent_id uuid not null,
      product_id uuid,
      start timestamptz not null,
      duration_min integer not null,
      status text not null,
      route_order integer,
      checked_in_at timestamptz,
      check_in_distance_m integer,
      check_in_flags text[] not null,
      history jsonb not null,
      sealed_details bytea,
      sealed_fix bytea,
      updated_at timestamptz not null,
      edit jsonb
    );
    create index on appointments (applicant_id);
    create index on appointments (agent_id, start);

    create table reassignments (
      id uuid primary key,
      appointment_id uuid not null references appointments,
      supervisor_id uuid not null,
      edit jsonb,
      at timestamptz not null
    );
    create index on reassignments (appointment_id);
  `,
};
