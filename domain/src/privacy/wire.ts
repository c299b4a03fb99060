import {z} from 'zod';
import {applicantSchema} from '../records/applicant';
import {
  deletionRequestSchema,
  MAX_REJECTION_LENGTH,
} from '../records/deletionRequest';
import {id, optional, requiredText} from '../records/values';
import {idNumberKey} from '../text/idNumber';
import {endpoint} from '../wire/endpoint';

const params = z.object({id});

const idNumber = applicantSchema.shape.idNumber.refine(
  idNumberKey,
  'Holds no letter or digit',
);

/** What one erasure would cover: every applicant with an ID number. */
const holdingsSchema = z.object({
  applicantIds: z.array(id),
  idNumber: z.string(),
  /** More than one when agents wrote the name differently, or mistyped a number. */
  names: z.array(z.string()),
  applications: z.int(),
  undecided: z.int(),
  attachments: z.int(),
  visits: z.int(),
  coreRefs: z.array(z.string()),
});
export type Holdings = z.infer<typeof holdingsSchema>;

export const lookUpApplicant = endpoint({
  method: 'POST',
  path: '/applicants/lookup',
  summary: 'Find what is held under an exact ID number. Every try is audited',
  // In a body, since proxies log addresses.
  body: z.object({idNumber}),
  reply: z.object({holdings: optional(holdingsSchema)}),
});

export const reviewDeletionRequest = endpoint({
  method: 'GET',
  path: '/deletion-requests/:id/holdings',
  summary: 'Read what an open request for an applicant would erase. Audited',
  params,
  reply: holdingsSchema,
});

export const closeDeletionRequest = endpoint({
  method: 'PATCH',
  path: '/deletion-requests/:id',
  summary: 'Close a request: as done, which erases for good, or as rejected',
  params,
  body: z.discriminatedUnion('status', [
    z.object({
      status: z.literal('done'),
      /** Given the number that was reviewed, it refuses one that has changed since. */
      idNumber: optional(idNumber),
    }),
    z.object({
      status: z.literal('rejected'),
      rejectionReason: requiredText(MAX_REJECTION_LENGTH),
    }),
  ]),
  reply: deletionRequestSchema,
});
