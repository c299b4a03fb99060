import {useTranslation} from 'react-i18next';
import {
  INSTITUTION_ID,
  NEW_INSTITUTION,
} from '@vereda/domain/records/institution';
import type {Entity} from '@vereda/domain/sync/entities';
import type {Records} from '../records/Records';
import {useWhileInView} from './focus';
import {useWorkspace} from './session';

function useFromRecords<Value>(read: (records: Records) => Value) {
  const {records} = useWorkspace();
  return useWhileInView(records.changes, () => read(records));
}

export const useRecords = <E extends Entity>(entity: E) =>
  useFromRecords(records => records.all(entity));

export const useRecord = <E extends Entity>(
  entity: E,
  id: string | undefined,
) => useFromRecords(records => (id ? records.get(entity, id) : undefined));

/** A record with its queue item, and the server's version beneath an unsent edit. */
export const useEntry = (entity: Entity, id: string) =>
  useFromRecords(records => records.entry(entity, id));

export const useUser = () => useFromRecords(useWorkspace().user);

/** Names the colleagues that this phone holds, and an erased one in the app's language. */
export function useUserNames() {
  const {t} = useTranslation();
  const users = useRecords('user');
  return (id: string | undefined) => {
    const user = users.find(each => each.id === id);
    return user?.erased ? t('erasedUser') : user?.name;
  };
}

export const useInstitution = () =>
  useRecord('institution', INSTITUTION_ID) ?? NEW_INSTITUTION;
