import {useWorkspace} from '@core/hooks';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import type {FormContent} from '@vereda/domain/forms/fields';
import {contentOf, nextVersion} from '../services/drafts';

/** Gives the new draft's id. Its version is the one that it expects to become. */
export function useStartDraft() {
  const {records, newId} = useWorkspace();
  const trySaving = useTrySaving();

  return (
    productId: string,
    content: FormContent,
    version = nextVersion(records.all('formTemplate'), productId),
  ) => {
    const draft = {
      id: newId(),
      productId,
      version,
      status: 'draft',
      revision: 0,
      ...contentOf(content),
    } as const;
    return trySaving(() => records.save('formTemplate', draft))
      ? draft.id
      : undefined;
  };
}
