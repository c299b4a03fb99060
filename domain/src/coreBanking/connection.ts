import {z} from 'zod';
import {PRODUCT_TYPES, type Product} from '../records/product';
import {id, optional, requiredText} from '../records/values';

export const ADAPTER_KINDS = ['fineract', 'http'] as const;
export type AdapterKind = (typeof ADAPTER_KINDS)[number];

export const CONNECTION_DEFAULTS = {timeoutSeconds: 30, concurrency: 4};
export const MAX_TIMEOUT_SECONDS = 120;
export const MAX_CONCURRENCY = 64;

// No credentials, query or fragment: paths are appended, and the address is shown.
const HTTPS_ADDRESS =
  /^https:\/\/([\w.-]+|\[[\da-f:.]+\])(:\d{1,5})?(\/[^\s?#]*)?$/i;

const baseUrl = requiredText(500)
  .regex(HTTPS_ADDRESS, 'Expected an https:// address with no login or query')
  .overwrite(address =>
    address.replace(/^https/i, 'https').replace(/\/+$/, ''),
  );

const headerValue = (maxLength: number) =>
  requiredText(maxLength).regex(/^[!-~]+$/, 'Expected ASCII with no spaces');

const common = {
  name: requiredText(80),
  baseUrl,
  timeoutSeconds: z
    .int()
    .min(1)
    .max(MAX_TIMEOUT_SECONDS)
    .default(CONNECTION_DEFAULTS.timeoutSeconds),
  /** How many applications may be with this core at once, over all servers. */
  concurrency: z
    .int()
    .min(1)
    .max(MAX_CONCURRENCY)
    .default(CONNECTION_DEFAULTS.concurrency),
};

const httpSettings = z.object({kind: z.literal('http'), ...common});

const fineractSettings = z.object({
  kind: z.literal('fineract'),
  ...common,
  tenant: headerValue(100),
  username: requiredText(100).regex(/^[^:]+$/, 'Must not hold a colon'),
  /** The office in which new clients are registered. */
  officeId: z.int32().min(1),
  /** The "Customer Identifier" code value that ID numbers are filed under. */
  idType: requiredText(100),
});
export type FineractSettings = z.infer<typeof fineractSettings>;

export const connectionSettingsSchema = z.discriminatedUnion('kind', [
  httpSettings,
  fineractSettings,
]);
export type ConnectionSettings = z.infer<typeof connectionSettingsSchema>;

/** The secret is write-only. Leaving it out keeps the stored one. */
export const connectionInputSchema = z.discriminatedUnion('kind', [
  httpSettings.extend({secret: optional(headerValue(4000))}),
  fineractSettings.extend({secret: optional(requiredText(200))}),
]);
export type ConnectionInput = z.infer<typeof connectionInputSchema>;

type Address = Pick<ConnectionSettings, 'kind' | 'baseUrl'>;

/** A stored secret goes only to the address that it was given for. */
export const keepsSecret = (stored: Address | undefined, wanted: Address) =>
  stored?.kind === wanted.kind && stored.baseUrl === wanted.baseUrl;

export const connectionSchema = z.discriminatedUnion('kind', [
  httpSettings.extend({id}),
  fineractSettings.extend({id}),
]);
export type Connection = z.infer<typeof connectionSchema>;

export const coreProductSchema = z.object({
  code: requiredText(100),
  name: requiredText(200),
  type: z.enum(PRODUCT_TYPES),
});
export type CoreProduct = z.infer<typeof coreProductSchema>;

/** The connection that a product names or, when it names none, the only one. */
export function connectionFor<C extends {id: string}>(
  {connectionId}: Pick<Product, 'connectionId'>,
  connections: C[],
): C | undefined {
  if (connectionId) {
    return connections.find(connection => connection.id === connectionId);
  }
  return connections.length === 1 ? connections[0] : undefined;
}
