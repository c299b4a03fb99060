import type {Application} from '@vereda/domain/records/application';
import {useUnsentWork, useWorkspace} from '@core/hooks';
import {standingOf} from '@features/applicants/services/standing';

/** An application's standing, and which of its files have to be taken again. */
export function useStanding(application: Application) {
  const {records} = useWorkspace();
  const unsent = useUnsentWork().find(({id}) => id === application.id);
  const lostIds = (unsent?.files ?? [])
    .filter(
      ({lastError}) =>
        lastError === 'file_lost' || lastError === 'unsupported_type',
    )
    .map(({id}) => id);
  return {...standingOf(records, application), lostIds};
}
export type Standing = ReturnType<typeof useStanding>;
