import {BUILT_IN_METRICS} from '@vereda/domain/metrics/builtIns';
import {userSchema} from '@vereda/domain/records/user';
import {changeInstitution} from '@vereda/domain/institution/wire';
import {publishTemplate} from '@vereda/domain/forms/wire';
import {hashPassword} from '@vereda/server/accounts/passwords';
import {startSession} from '@vereda/server/accounts/sessions';
import {createTeam, createUser} from '@vereda/server/accounts/users';
import {NEW_INSTITUTION} from '@vereda/domain/records/institution';
import accounts from '../accounts.json';
import {ApiClient} from '../apiClient';
import type {Backend} from '../backend';
import {TOWN} from '../town';
import {INSURANCE, LOAN, SAVINGS} from './products';

/** So late that a route can be started at whatever hour the preview is opened. */
export const SHIFT_CUTOFF = '23:59';

/** The first logins are agents for a person to play. The other agents are simulated. */
const PLAYED_AGENTS = 2;

const TARGETS = [
  {...BUILT_IN_METRICS.conversion, target: 0.7},
  {...BUILT_IN_METRICS.visitCompletion, target: 0.85},
  {...BUILT_IN_METRICS.applications, target: 7, targetPer: 'week'},
];

/**
 * API clients for the test logins that still have their role. They take no
 * password, since whoever tries the app may have changed it.
 */
export async function gatherStaff(backend: Backend) {
  const staff = await backend.server.services.write(async tx => {
    const found = [];
    for (const [index, {email, role, team}] of accounts.entries()) {
      const user = await tx.db
        .selectFrom('users')
        .select(['id', 'role', 'active'])
        .where('email', '=', email)
        .executeTakeFirst();
      if (user?.active && user.role === role) {
        const {token} = await startSession(tx, user.id);
        const isPlayed = index < PLAYED_AGENTS;
        found.push(
          Object.assign(new ApiClient(backend, token), user, {
            email,
            team,
            isPlayed,
          }),
        );
      }
    }
    return found;
  });
  return {
    admin: staff.find(({role}) => role === 'admin'),
    supervisors: staff.filter(({role}) => role === 'supervisor'),
    agents: staff.filter(({role}) => role === 'agent'),
  };
}

export type Staff = Awaited<ReturnType<typeof gatherStaff>>;
export type Colleague = Staff['agents'][number];

/** The institution, its teams, people and products. */
export async function foundLender(backend: Backend) {
  const hashes = await Promise.all(
    accounts.map(({password}) => hashPassword(password)),
  );
  await backend.server.services.write(async tx => {
    const teamIds = new Map<string | null, string>();
    for (const [index, {name, email, role, team}] of accounts.entries()) {
      if (team && !teamIds.has(team)) {
        teamIds.set(team, (await createTeam(tx, team)).id);
      }
      await createUser(tx, {
        name,
        email,
        role: userSchema.shape.role.parse(role),
        teamId: teamIds.get(team),
        passwordHash: hashes[index],
      });
    }
  });

  const staff = await gatherStaff(backend);
  await staff.admin?.call(changeInstitution, {
    body: {
      name: 'Crédito Guayacán',
      timeZone: TOWN.timeZone,
      currency: 'COP',
      currencyDecimals: 0,
      numberFormat: '1.234,56',
      shiftCutoff: SHIFT_CUTOFF,
      consentText: NEW_INSTITUTION.consentText,
    },
  });
  for (const {product, template} of [LOAN, SAVINGS, INSURANCE]) {
    await staff.admin?.save('product', product);
    await staff.admin?.save('formTemplate', template);
    await staff.admin?.call(publishTemplate, {
      params: {id: template.id},
      body: {},
    });
  }
  for (const metric of TARGETS) {
    await staff.admin?.save('metricDefinition', metric);
  }
  return staff;
}

export const isEmpty = async ({server}: Backend) =>
  !(await server.services.db
    .selectFrom('users')
    .select('id')
    .limit(1)
    .executeTakeFirst());
