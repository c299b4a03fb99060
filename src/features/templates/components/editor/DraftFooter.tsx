import {useTranslation} from 'react-i18next';
import {useEntry} from '@core/hooks';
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
  const isRefused = useEntry('formTemplate', template.id)?.item?.isRefused;
  return conflict ? (
    <>
      <Banner
        tone="warning"
        title={t('conflict.title')}
        message={t('conflict.message')}
      />
      <Row wrap>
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
      {!isRefused && (
        <Button
          icon="cloud-upload"
          label={t('publish.action')}
          onPress={onPublish}
        />
      )}
    </>
  );
}
