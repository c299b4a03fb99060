import {useTranslation} from 'react-i18next';
import {useRecord, useWorkspace} from '@core/hooks';
import {ErrorState, GonePage, Page} from '@shared/components';
import type {ScreenProps} from '@shared/types/navigation';
import {ApplicationDetail} from '../components/ApplicationDetail';
import {DraftPage} from '../components/DraftPage';

/** A draft's form, which turns into the detail once it is submitted. */
export function ApplicationScreen({route}: ScreenProps<'Application'>) {
  const {t} = useTranslation('applications');
  const {sync} = useWorkspace();
  const {id} = route.params;
  const application = useRecord('application', id);
  const template = useRecord('formTemplate', application?.templateId);

  if (!application) {
    return (
      <GonePage
        header={t('detail.title')}
        icon="file-o"
        title={t('detail.gone')}
        message={t('detail.goneHint')}
      />
    );
  }
  if (application.status !== 'draft') {
    return <ApplicationDetail key={id} application={application} />;
  }
  if (template) {
    return <DraftPage key={id} application={application} template={template} />;
  }
  return (
    <Page title={t('detail.title')}>
      <ErrorState
        offline
        title={t('form.missing')}
        message={t('form.missingHint')}
        onRetry={() => sync.syncNow()}
      />
    </Page>
  );
}
