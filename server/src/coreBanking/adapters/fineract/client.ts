import {idNumberKey} from '@vereda/domain/text/idNumber';
import {foldText} from '@vereda/domain/text/search';
import {z} from 'zod';
import {CoreError, type CoreApplication} from '../adapter';
import {textOf} from './answers';
import {
  EarlyDecision,
  FORMATS,
  fineractDay,
  hasCode,
  withId,
  type Fineract,
} from './api';
import {writeOnce} from './writeOnce';

const PERSON = 1;
const ACTIVE = 300;

const clientSchema = withId.extend({status: withId, displayName: z.string()});
const identifiersSchema = z.array(
  z.object({documentType: withId, documentKey: z.string()}),
);
const searchSchema = z.array(
  z.object({entityName: z.string(), parentId: z.int()}),
);
const codeValuesSchema = z.array(withId.extend({name: z.string()}));
const businessDatesSchema = z.array(
  z.object({type: z.string(), date: fineractDay}),
);

interface Identifier {
  documentTypeId: number;
  documentKey: string;
}

export async function findIdType(fineract: Fineract) {
  const {idType} = fineract.settings;
  const types = await fineract.get(
    codeValuesSchema,
    '/codes/name/Customer%20Identifier/codevalues',
  );
  const type = types.find(({name}) => foldText(name) === foldText(idType));
  if (!type) {
    const names = types.map(({name}) => name).join(', ');
    throw new CoreError(
      'core_misconfigured',
      `Fineract has no ID type "${idType}". It has: ${names}`,
    );
  }
  return type.id;
}

async function findIdentifier(
  fineract: Fineract,
  clientId: number,
  wanted: Identifier,
) {
  const path = `/clients/${clientId}/identifiers`;
  return (await fineract.get(identifiersSchema, path)).find(
    ({documentType, documentKey}) =>
      documentType.id === wanted.documentTypeId &&
      idNumberKey(documentKey) === wanted.documentKey,
  );
}

async function findByIdentifier(fineract: Fineract, wanted: Identifier) {
  const matches = await fineract.get(searchSchema, '/search', {
    // Wildcards also find a number that the branch typed with dots or dashes.
    query: [...wanted.documentKey].join('%'),
    resource: 'clientIdentifiers',
    exactMatch: 'true',
  });
  for (const {entityName, parentId} of matches) {
    if (
      idNumberKey(entityName) === wanted.documentKey &&
      (await findIdentifier(fineract, parentId, wanted))
    ) {
      return fineract.get(clientSchema, `/clients/${parentId}`);
    }
  }
  return undefined;
}

/** A day that Fineract cannot take for the future, whichever calendar it is on. */
async function activationDay(fineract: Fineract) {
  const {activationDate} = await fineract.get(
    z.object({activationDate: fineractDay}),
    '/clients/template',
  );
  const dates = await fineract.get(businessDatesSchema, '/businessdate');
  const business = dates.find(({type}) => type === 'BUSINESS_DATE')?.date;
  return business && business < activationDate ? business : activationDate;
}

function nameOf(application: CoreApplication) {
  const firstname = textOf(application, 'firstName');
  const lastname = textOf(application, 'lastName');
  return firstname && lastname
    ? {firstname, middlename: textOf(application, 'middleName'), lastname}
    : {fullname: application.client.fullName};
}

/** Strangers share these. */
const PARTICLES = /^([a-z]|d[aeio]s?|del|l[ao]s?|[ae]l|v[ao]n|bint?)$/u;

function shareAName(one: string, other: string) {
  const words = (name: string): string[] =>
    foldText(name).match(/\p{L}+/gu) ?? [];
  return words(one).some(
    word => !PARTICLES.test(word) && words(other).includes(word),
  );
}

function findOrCreateClient(
  fineract: Fineract,
  application: CoreApplication,
  identifier: Identifier,
) {
  const {ref, phone} = application.client;
  const mobileNo = (textOf(application, 'phone') ?? phone).replace(
    /[^\d+]/g,
    '',
  );
  const contacts = new Map([
    ['mobileNo', mobileNo || undefined],
    ['emailAddress', textOf(application, 'email')],
  ]);

  return writeOnce(fineract, {
    name: `client:${ref}`,
    entity: 'CLIENT',
    marker: ref,
    find: async () =>
      (await fineract.find(clientSchema, `/clients/external-id/${ref}`)) ??
      findByIdentifier(fineract, identifier),
    async request() {
      const today = await activationDay(fineract);
      const json = {
        ...FORMATS,
        ...nameOf(application),
        ...Object.fromEntries(contacts),
        dateOfBirth: textOf(application, 'dateOfBirth'),
        externalId: ref,
        officeId: fineract.settings.officeId,
        legalFormId: PERSON,
        active: true,
        submittedOnDate: today,
        activationDate: today,
      };
      return {path: '/clients', json};
    },
    // Relatives share a phone, and Fineract lets only one client have it.
    amend: refusal =>
      [...contacts.keys()].some(
        name => hasCode(refusal, new RegExp(name)) && contacts.delete(name),
      ),
  });
}

/** The id of the one active client who holds the applicant's ID number. */
export async function ensureClient(
  fineract: Fineract,
  application: CoreApplication,
) {
  const {ref, idNumber, fullName} = application.client;
  if (!idNumber) {
    throw new CoreError('core_rejected', 'The applicant has no ID number');
  }
  const identifier = {
    documentTypeId: await findIdType(fineract),
    documentKey: idNumber,
  };

  const client = await findOrCreateClient(fineract, application, identifier);
  const givenNames = [fullName, ...Object.values(nameOf(application))];
  // A mistyped ID number must not put a loan on a stranger's record.
  if (!shareAName(client.displayName, givenNames.join(' '))) {
    throw new CoreError(
      'core_rejected',
      `Client ${client.id} holds this ID number under another name`,
    );
  }
  if (client.status.id !== ACTIVE) {
    throw new EarlyDecision('referred', 'clientNotActive');
  }

  await writeOnce(fineract, {
    name: `identifier:${ref}`,
    entity: 'CLIENTIDENTIFIER',
    marker: JSON.stringify(idNumber),
    find: () => findIdentifier(fineract, client.id, identifier),
    request: async () => ({
      path: `/clients/${client.id}/identifiers`,
      json: {...identifier, status: 'Active'},
    }),
    amend(refusal) {
      if (hasCode(refusal, /clientIdentifier\.\w+\.duplicate/)) {
        throw new EarlyDecision('referred', 'identityConflict');
      }
      return false;
    },
  });
  return client.id;
}
