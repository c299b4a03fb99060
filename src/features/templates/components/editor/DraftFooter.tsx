import {useTranslation} from 'react-i18next';
import {SyncTrouble} from '@features/sync';
import {Banner, Button, Row} from '@shared/components';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {useConflict} from '../../hooks/useConflict';

interface DraftFooterProps {
  template: FormTemplate;
  onMoved: (templateId: string) => void;
  onPublish: () => unknown;
}

export function DraftFooter({template, onMoved, onPublish}: DraftFooterProps) {
  const {t} = useTranslation('templates');
  const conflict = useConflict(template, onMoved);
  return conflict ? (
    <>
      <Banner
        tone="warning"
        title={t('conflict.title')}
        message={t('conflict.message')}
      />
      <Row>
        <Button
          fill
          compact
          variant="secondary"
          label={t('conflict.takeTheirs')}
          onPress={conflict.takeTheirs}
        />
        <Button
          fill
          compact
          label={t('conflict.keepBoth')}
          onPress={conflict.keepBoth}
        />
      </Row>
    </>
  ) : (
    <>
      <SyncTrouble entity="formTemplate" id={template.id} />
      <Button
        icon="cloud-upload"
        label={t('publish.action')}
        onPress={onPublish}
      />
    </>
  );
}
