import {useInstitution, useUnsentWork, useWorkspace} from '@core/hooks';
import {needsAttention} from '@core/sync/delivery';
import {digestOf} from '../services/digest';

export function useDigest(now: number) {
  const {records} = useWorkspace();
  const {timeZone} = useInstitution();
  const pending = useUnsentWork().filter(
    ({entity, record}) => entity === 'application' && record,
  );
  const stuck = pending.filter(({delivery}) => needsAttention(delivery));
  return {
    ...digestOf(records, new Set(stuck.map(({id}) => id)), now, timeZone),
    pendingCount: pending.length,
  };
}
