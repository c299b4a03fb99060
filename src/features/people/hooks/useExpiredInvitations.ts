import {listExpiredInvitations} from '@vereda/domain/accounts/wire';
import {useServerQuery} from '@core/hooks';

/** The ids of the users who need a new code. */
export const useExpiredInvitations = () =>
  useServerQuery(listExpiredInvitations, {}, {keepOffline: true}).data
    ?.userIds ?? [];
