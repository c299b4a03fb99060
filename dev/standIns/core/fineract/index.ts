import {randomUUID} from 'node:crypto';
import {
  CONNECTION_DEFAULTS,
  type ConnectionInput,
} from '@vereda/domain/coreBanking/connection';
import {
  startFaultyServer,
  type Call,
  type Reply,
  type Tls,
} from '../faultyServer';
import {API_USER, accountRoutes, settle} from './accounts';
import {clientRoutes} from './clients';
import {createCommands} from './commands';
import {documentRoutes} from './documents';
import {
  APPROVED,
  LOAN_PRODUCTS,
  Ledger,
  REJECTED,
  SAVINGS_PRODUCTS,
} from './ledger';
import {dateParts, ok, replyTo, type Route} from './protocol';
import {search} from './search';

const BASE_PATH = '/fineract-provider/api/v1';
const TENANT = 'default';
const VERDICTS = {approve: APPROVED, withdraw: 400, decline: REJECTED};

/**
 * The part of Apache Fineract that the adapter uses, as strict as its source:
 * required and unknown fields, uniqueness, cached failures, maker-checker and dates.
 */
export async function startFineract({
  tls,
  clock = Date,
}: {
  tls: Tls;
  clock?: {now(): number};
}) {
  const password = randomUUID();
  const ledger = new Ledger(clock);
  const commands = createCommands(ledger);
  const businessDates = () =>
    ledger.businessDate
      ? [{type: 'BUSINESS_DATE', date: dateParts(ledger.businessDate)}]
      : [];

  const routes: Route[] = [
    [
      /^GET \/offices$/,
      () => ok([{id: 1, name: 'Head Office', hierarchy: '.'}]),
    ],
    [/^GET \/loanproducts$/, () => ok(LOAN_PRODUCTS)],
    [/^GET \/savingsproducts$/, () => ok(SAVINGS_PRODUCTS)],
    [/^GET \/businessdate$/, () => ok(businessDates())],
    [/^GET \/search$/, call => search(ledger, call)],
    ...commands.routes,
    ...clientRoutes(ledger, commands),
    ...accountRoutes('loans', ledger, commands),
    ...accountRoutes('savings', ledger, commands),
    ...documentRoutes(ledger),
  ];

  async function route(call: Call): Promise<Reply> {
    if (call.headers['fineract-platform-tenantid'] !== TENANT) {
      return {status: 400, body: ''};
    }
    if (
      call.headers.authorization !== `Basic ${btoa(`${API_USER}:${password}`)}`
    ) {
      return {status: 401, body: ''};
    }
    const [, path] = call.url.pathname.split(BASE_PATH);
    for (const [pattern, answer] of routes) {
      const match = pattern.exec(`${call.method} ${path}`);
      if (match) {
        return answer(call, ...match.slice(1));
      }
    }
    return {status: 404, body: ''};
  }

  const server = await startFaultyServer(tls, call =>
    route(call).catch(replyTo),
  );

  return {
    ...server,
    /** The body of `PUT /core/connections/:id` that connects to this core. */
    connection: {
      kind: 'fineract',
      name: 'Fineract',
      baseUrl: server.origin + BASE_PATH,
      ...CONNECTION_DEFAULTS,
      tenant: TENANT,
      username: API_USER,
      officeId: 1,
      idType: 'Id',
      secret: password,
    } satisfies ConnectionInput,
    ledger,
    clients: ledger.clients,
    accounts: ledger.accounts,
    documents: ledger.documents,
    mishaps: commands.mishaps,
    checker: commands.checker,
    purgeCommands: commands.purge,

    /** What an officer does later with a pending application. */
    decide(
      applicationId: string,
      verdict: keyof typeof VERDICTS,
      note?: string,
    ) {
      const account = ledger.accounts.find(a =>
        a.externalId?.endsWith(applicationId),
      );
      if (!account) {
        throw new Error(`Fineract holds no application ${applicationId}.`);
      }
      settle(account, VERDICTS[verdict], 'officer', note);
    },
  };
}
