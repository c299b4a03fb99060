import {readUserActivity} from '@vereda/domain/accounts/wire';
import type {User} from '@vereda/domain/records/user';
import {useServerQuery} from '@core/hooks';

export const useActivity = ({id}: User) =>
  useServerQuery(readUserActivity, {params: {id}});
