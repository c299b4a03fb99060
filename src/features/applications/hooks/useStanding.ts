import type {Application} from '@vereda/domain/records/application';
import {useUnsentWork, useWorkspace} from '@core/hooks';
import {standingOf} from '../services/standing';

/** An application's standing, and its files that the server has yet to get. */
export function useStanding(application: Application) {
  const {records} = useWorkspace();
  const unsent = useUnsentWork().find(({id}) => id === application.id);
  return {
    ...standingOf(records, application),
    unsentFiles: unsent?.files ?? [],
  };
}
export type Standing = ReturnType<typeof useStanding>;
