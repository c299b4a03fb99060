import type {AuditAction} from '@vereda/domain/privacy/auditLog';
import type {Role} from '@vereda/domain/records/user';
import {audit} from '../platform/audit';
import type {Transaction} from '../platform/transaction';
import type {UserRow} from './store';

// The log holds no values, so the action names the new role.
const ROLE_ACTIONS: Record<Role, AuditAction> = {
  agent: 'userMadeAgent',
  supervisor: 'userMadeSupervisor',
  admin: 'userMadeAdmin',
};

export async function auditRevision(
  tx: Transaction,
  actorId: string | null,
  before: UserRow,
  changes: Partial<UserRow>,
) {
  const {role = before.role, active = before.active, ...details} = changes;
  const log = (action: AuditAction) => audit(tx, actorId, action, before.id);
  if (Object.keys(details).length > 0) {
    await log('userChanged');
  }
  if (role !== before.role) {
    await log(ROLE_ACTIONS[role]);
  }
  if (active !== before.active) {
    await log(active ? 'userReactivated' : 'userDeactivated');
  }
}
