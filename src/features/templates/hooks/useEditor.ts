import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {createStore} from 'zustand/vanilla';
import {useInstitution, useWorkspace} from '@core/hooks';
import {useConnections} from '@features/institution';
import {useTrySaving} from '@shared/hooks/useTrySaving';
import {useToast} from '@shared/components';
import {connectionFor} from '@vereda/domain/coreBanking/connection';
import {takesOwnNames} from '@vereda/domain/coreBanking/coreFields';
import {templateProblems} from '@vereda/domain/forms/templateProblems';
import {
  formTemplateSchema,
  type FormTemplate,
} from '@vereda/domain/records/formTemplate';
import type {Product} from '@vereda/domain/records/product';
import type {Editor, EditorSheet} from '../services/editor';
import type {Edit} from '../services/edits';
import {useStartDraft} from './useStartDraft';

export function useEditor(
  template: FormTemplate,
  product: Product,
  onMoved: (templateId: string) => void,
) {
  const {t} = useTranslation('templates');
  const {records} = useWorkspace();
  const institution = useInstitution();
  const toast = useToast();
  const trySaving = useTrySaving();
  const startDraft = useStartDraft();
  const {connections = []} = useConnections();
  const kind = connectionFor(product, connections)?.kind;
  // In a store, so that opening a sheet does not render a long form again.
  const [openSheet] = useState(() =>
    createStore<{sheet?: EditorSheet}>(() => ({})),
  );

  function apply(edit: Edit) {
    const stored = records.get('formTemplate', template.id);
    const edited = {...(stored ?? template), ...edit(stored ?? template)};
    if (!formTemplateSchema.safeParse(edited).success) {
      toast(t('editor.tooLarge'), 'error');
      return false;
    }
    if (stored?.status === 'draft') {
      return trySaving(() => records.save('formTemplate', edited));
    }
    // A colleague published or deleted the draft while a sheet was open.
    const id = startDraft(product.id, edited);
    if (id) {
      toast(t('editor.movedToNewDraft'), 'info');
      onMoved(id);
    }
    return Boolean(id);
  }

  const editor: Editor = {
    content: template,
    problems: templateProblems(
      template,
      kind && {kind, productType: product.type},
    ),
    institution,
    takesOwnNames: !kind || takesOwnNames(kind),
    apply,
    open: sheet => openSheet.setState({sheet}),
    close: () => openSheet.setState({sheet: undefined}),
  };
  return {editor, openSheet};
}
