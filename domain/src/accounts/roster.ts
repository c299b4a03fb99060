import type {User} from '../records/user';

/** An invited administrator may never accept, so they do not count. */
const canAdminister = ({role, active, invited}: User) =>
  role === 'admin' && active && !invited;

export const isLastAdministrator = (user: User, users: readonly User[]) =>
  canAdminister(user) &&
  !users.some(other => other.id !== user.id && canAdminister(other));
