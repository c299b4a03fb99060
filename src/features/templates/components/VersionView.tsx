import {useTranslation} from 'react-i18next';
import {useRecords, useServerCommand} from '@core/hooks';
import {
  Button,
  FormProblem,
  Row,
  useConfirm,
  useToast,
} from '@shared/components';
import {currentVersion} from '@vereda/domain/forms/versions';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {retireTemplate} from '@vereda/domain/forms/wire';
import {useStartDraft} from '../hooks/useStartDraft';
import {standingOf} from '../services/drafts';
import {Workbench} from './Workbench';

interface VersionViewProps {
  title: string;
  template: FormTemplate;
  onMoved: (templateId: string) => void;
}

export function VersionView({title, template, onMoved}: VersionViewProps) {
  const {t} = useTranslation('templates');
  const confirm = useConfirm();
  const toast = useToast();
  const templates = useRecords('formTemplate');
  const startDraft = useStartDraft();
  const retiring = useServerCommand(retireTemplate);
  const {id, productId, version, status} = template;

  async function retire() {
    const successor = currentVersion(
      templates.filter(each => each.id !== id),
      productId,
    );
    const question = {
      title: t('retire.title', {version}),
      message: successor
        ? t('retire.message', {version: successor.version})
        : t('retire.lastMessage'),
      confirmLabel: t('retire.action'),
      danger: true,
    };
    if ((await confirm(question)) && (await retiring.run({params: {id}}))) {
      toast(t('retire.done', {version}));
    }
  }

  function copy() {
    const draftId = startDraft(productId, template);
    if (draftId) {
      onMoved(draftId);
    }
  }

  return (
    <Workbench
      title={title}
      subtitle={`${t('version.name', {version})} · ${t(`version.${standingOf(template, templates)}`)}`}
      content={template}
      footer={
        <>
          <FormProblem error={retiring.error} />
          <Row wrap>
            {status === 'published' && (
              <Button
                fill
                variant="danger"
                label={t('retire.action')}
                onPress={retire}
              />
            )}
            <Button fill label={t('version.copy')} onPress={copy} />
          </Row>
        </>
      }
    />
  );
}
