import {
  CONNECTION_DEFAULTS,
  connectionInputSchema,
  connectionSettingsSchema,
  keepsSecret,
  type AdapterKind,
  type Connection,
  type ConnectionInput,
} from '@vereda/domain/coreBanking/connection';
import type {NumberFormat} from '@vereda/domain/records/institution';
import {readWith, type Reading} from '@shared/hooks/useForm';
import {wholeNumber} from './wholeNumber';
import {withScheme} from './webAddress';

const NEW_CONNECTION = {
  kind: 'fineract' as AdapterKind,
  name: '',
  baseUrl: '',
  username: '',
  // As in a fresh Fineract.
  tenant: 'default',
  officeId: 1,
  idType: 'Id',
  ...CONNECTION_DEFAULTS,
};

export function typeConnection(stored: Connection | undefined) {
  const connection = {...NEW_CONNECTION, ...stored};
  return {
    ...connection,
    secret: '',
    officeId: String(connection.officeId),
    timeoutSeconds: String(connection.timeoutSeconds),
    concurrency: String(connection.concurrency),
  };
}
export type TypedConnection = ReturnType<typeof typeConnection>;

export function readConnection(
  typed: TypedConnection,
  stored: Connection | undefined,
  format: NumberFormat,
): Reading<ConnectionInput> {
  const candidate = {
    ...typed,
    baseUrl: withScheme(typed.baseUrl),
    secret: typed.secret.trim() || undefined,
    officeId: wholeNumber(typed.officeId, format),
    timeoutSeconds: wholeNumber(typed.timeoutSeconds, format),
    concurrency: wholeNumber(typed.concurrency, format),
  };
  const reading = readWith(connectionInputSchema, candidate);
  const settings = connectionSettingsSchema.safeParse(candidate).data;
  return candidate.secret || keepsSecret(stored, settings ?? candidate)
    ? reading
    : {invalid: [...reading.invalid, 'secret']};
}
