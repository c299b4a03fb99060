import type {Appointment} from '@vereda/domain/records/appointment';
import {anyOf} from '../platform/database/rows';
import type {Reader} from '../platform/transaction';
import {sealedDetails, sealedFix, type VisitRow} from './tables';

export function toAppointment(row: VisitRow, key: Buffer | null): Appointment {
  const {id} = row;
  const fix = key && row.sealedFix && sealedFix.open(key, id, row.sealedFix);
  return {
    id,
    applicantId: row.applicantId,
    agentId: row.agentId,
    productId: row.productId ?? undefined,
    start: row.start,
    durationMin: row.durationMin,
    status: row.status,
    routeOrder: row.routeOrder ?? undefined,
    ...(key && row.sealedDetails
      ? sealedDetails.open(key, id, row.sealedDetails)
      : {lat: 0, lng: 0, erased: true}),
    checkIn: row.checkedInAt
      ? {
          at: row.checkedInAt,
          fix: fix ?? undefined,
          distanceM: row.checkInDistanceM ?? undefined,
          flags: row.checkInFlags,
        }
      : undefined,
    history: row.history,
    updatedAt: row.updatedAt,
    edit: row.edit ?? undefined,
  };
}

/** Checks no scope. */
export async function loadAppointments({db, keyring}: Reader, ids: string[]) {
  const rows = await db
    .selectFrom('appointments')
    .innerJoin('applicants', 'applicants.id', 'appointments.applicantId')
    .selectAll('appointments')
    .select('wrappedKey')
    .where('appointments.id', '=', anyOf(ids))
    .execute();
  return rows.map(row =>
    toAppointment(
      row,
      row.wrappedKey && keyring.unwrap(row.wrappedKey, row.applicantId),
    ),
  );
}
