import type {DeletionSubject} from '@vereda/domain/records/deletionRequest';
import {useWorkspace} from '@core/hooks';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {requestDeletion} from '../services/requestDeletion';

export function useRequestDeletion() {
  const workspace = useWorkspace();
  const trySaving = useTrySaving();
  return (subject: DeletionSubject, onSaved?: (id: string) => void) =>
    trySaving(() => {
      const {id} = requestDeletion(workspace, subject);
      onSaved?.(id);
    });
}
