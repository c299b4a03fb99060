import {z} from 'zod';
import {editStamps} from '../sync/edits';
import {id, instant, latitude, longitude, optional, text} from './values';

export const applicantSchema = z.object({
  id,
  fullName: text(160),
  idNumber: text(64),
  phone: text(40),
  address: text(300),
  lat: optional(latitude),
  lng: optional(longitude),
  consentAt: optional(instant),
  consentText: optional(text(4000)),
  consentBy: optional(id),
  createdBy: id,
  /** The same person's erased record. The consent is checked against it, and no link is stored. */
  formerId: optional(id),
  /** Set by the server, which then sends the personal fields empty. */
  erased: optional(z.boolean()),
  ...editStamps,
});
export type Applicant = z.infer<typeof applicantSchema>;
