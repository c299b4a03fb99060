import {z} from 'zod';
import type {Call} from '../faultyServer';
import type {Commands} from './commands';
import {ACTIVE, ID_TYPES, type Client, type Ledger} from './ledger';
import {dateParts, formats, ok, readBody, refuse, type Route} from './protocol';

const namePart = z.string().min(1).max(50).optional();

const clientSchema = z
  .strictObject({
    ...formats,
    officeId: z.literal(1),
    legalFormId: z.literal([1, 2]),
    active: z.literal(true),
    activationDate: z.iso.date(),
    submittedOnDate: z.iso.date().optional(),
    fullname: z.string().min(1).max(160).optional(),
    firstname: namePart,
    middlename: namePart,
    lastname: namePart,
    externalId: z.string().max(100).optional(),
    dateOfBirth: z.iso.date().optional(),
    mobileNo: z
      .string()
      .regex(/^\+?\d{7,15}$/)
      .optional(),
    emailAddress: z.string().optional(),
  })
  .refine(
    ({fullname, firstname, lastname}) =>
      fullname ? !firstname && !lastname : firstname && lastname,
    {path: ['fullname']},
  );

const identifierSchema = z.strictObject({
  documentTypeId: z.literal(ID_TYPES.map(({id}) => id)),
  documentKey: z.string().min(1).max(50),
  status: z.literal('Active'),
});

export const clientWhere = (ledger: Ledger, is: (client: Client) => boolean) =>
  ledger.clients.find(is) ?? refuse(404, 'error.msg.client.id.invalid');

export function clientRoutes(ledger: Ledger, commands: Commands): Route[] {
  const {clients, identifiers} = ledger;

  function create(call: Call) {
    const body = readBody('client', clientSchema, call);
    if (body.activationDate > ledger.today()) {
      refuse(400, 'error.msg.clients.activationDate.in.the.future');
    }
    for (const unique of ['externalId', 'mobileNo'] as const) {
      if (body[unique] && clients.some(c => c[unique] === body[unique])) {
        refuse(403, `error.msg.client.duplicate.${unique}`);
      }
    }
    const id = ledger.nextId();
    const displayName = body.fullname ?? `${body.firstname} ${body.lastname}`;
    clients.push({...body, id, status: ACTIVE, displayName});
    return {clientId: id, resourceId: id};
  }

  function addIdentifier(call: Call, clientId: number) {
    clientWhere(ledger, ({id}) => id === clientId);
    const body = readBody('clientIdentifier', identifierSchema, call);
    const ofType = identifiers.filter(
      ({documentTypeId}) => documentTypeId === body.documentTypeId,
    );
    if (ofType.some(({documentKey}) => documentKey === body.documentKey)) {
      refuse(403, 'error.msg.clientIdentifier.identityKey.duplicate');
    }
    if (ofType.some(identifier => identifier.clientId === clientId)) {
      refuse(403, 'error.msg.clientIdentifier.type.duplicate');
    }
    identifiers.push({...body, clientId});
    return {clientId, resourceId: ledger.nextId()};
  }

  function show(is: (client: Client) => boolean) {
    const {id, status, displayName} = clientWhere(ledger, is);
    return ok({id, status: {id: status}, displayName});
  }

  return [
    [
      /^POST \/clients$/,
      call => commands.run('CREATE_CLIENT', call, () => create(call)),
    ],
    [
      /^GET \/clients\/template$/,
      () => ok({activationDate: dateParts(ledger.tenantToday())}),
    ],
    [/^GET \/clients\/(\d+)$/, (_, id) => show(c => c.id === Number(id))],
    [
      /^GET \/clients\/external-id\/([\w-]+)$/,
      (_, externalId) => show(client => client.externalId === externalId),
    ],
    [
      /^POST \/clients\/(\d+)\/identifiers$/,
      (call, id) =>
        commands.run('CREATE_CLIENTIDENTIFIER', call, () =>
          addIdentifier(call, Number(id)),
        ),
    ],
    [
      /^GET \/clients\/(\d+)\/identifiers$/,
      (_, id) =>
        ok(
          identifiers
            .filter(({clientId}) => clientId === Number(id))
            .map(({documentTypeId, documentKey}) => ({
              documentType: {id: documentTypeId},
              documentKey,
            })),
        ),
    ],
    [
      /^GET \/codes\/name\/Customer%20Identifier\/codevalues$/,
      () => ok(ID_TYPES),
    ],
  ];
}
