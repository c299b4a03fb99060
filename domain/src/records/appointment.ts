import {z} from 'zod';
import {editStamps} from '../sync/edits';
import {
  fixSchema,
  id,
  instant,
  latitude,
  longitude,
  optional,
  text,
  withDefault,
} from './values';

export const APPOINTMENT_STATUSES = [
  'scheduled',
  'confirmed',
  'checkedIn',
  'completed',
  'noShow',
  'cancelled',
] as const;
export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const CHECK_IN_FLAGS = [
  'noGps',
  'distant',
  'mocked',
  'imprecise',
] as const;
export type CheckInFlag = (typeof CHECK_IN_FLAGS)[number];

export const MAX_ADDRESS_LENGTH = 300;
export const MAX_REASON_LENGTH = 500;

const checkInSchema = z.object({
  at: instant,
  fix: optional(fixSchema),
  // The phone shows these two at once; the server works them out again.
  distanceM: optional(z.number().min(0)),
  flags: withDefault(z.array(z.enum(CHECK_IN_FLAGS)), []),
});
export type CheckIn = z.infer<typeof checkInSchema>;

const historyEntrySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('reassigned'),
    at: instant,
    fromAgentId: id,
    toAgentId: id,
  }),
  z.object({
    kind: z.literal('formerAgent'),
    at: instant,
    agentId: id,
    status: z.enum(APPOINTMENT_STATUSES),
  }),
]);
export type AppointmentHistoryEntry = z.infer<typeof historyEntrySchema>;

export const appointmentSchema = z.object({
  id,
  applicantId: id,
  agentId: id,
  productId: optional(id),
  start: instant,
  durationMin: z.int().min(1).max(720),
  address: optional(text(MAX_ADDRESS_LENGTH)),
  lat: latitude,
  lng: longitude,
  status: z.enum(APPOINTMENT_STATUSES),
  cancelReason: optional(text(MAX_REASON_LENGTH)),
  routeOrder: optional(z.int32().min(0)),
  checkIn: optional(checkInSchema),
  ...editStamps,

  // The server owns the rest.
  history: withDefault(z.array(historyEntrySchema), []),
  /** An erased visit has no place: its coordinates are zero. */
  erased: optional(z.boolean()),
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** A supervisor's order to move a visit to the agent named here. */
export const reassignmentSchema = z.object({
  id,
  appointmentId: id,
  agentId: id,
  ...editStamps,
});
export type Reassignment = z.infer<typeof reassignmentSchema>;
