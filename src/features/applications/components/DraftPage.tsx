import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Application} from '@vereda/domain/records/application';
import type {FormTemplate} from '@vereda/domain/records/formTemplate';
import {useRecord} from '@core/hooks';
import {FormPage} from '@features/forms';
import {Banner} from '@shared/components';
import {useConfirmDiscard} from '@shared/components/overlays/unsavedChanges';
import {useDraftForm} from '../hooks/useDraftForm';
import {useSubmit} from '../hooks/useSubmit';
import {DraftReview} from './DraftReview';
import {SaveMark} from './SaveMark';

interface DraftPageProps {
  application: Application;
  template: FormTemplate;
}

export function DraftPage({application, template}: DraftPageProps) {
  const {t} = useTranslation('applications');
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const applicant = useRecord('applicant', application.applicantId);
  const product = useRecord('product', application.productId);
  const draftForm = useDraftForm(application, template);
  const submit = useSubmit(draftForm, application.applicantId);
  const {form, saveState, save} = draftForm;

  usePreventRemove(saveState !== 'saved', async ({data}) => {
    if (save() || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <FormPage
      form={form}
      title={applicant?.fullName ?? t('detail.title')}
      subtitle={product?.name}
      right={<SaveMark state={saveState} savedAt={application.updatedAt} />}
      notice={
        saveState === 'failed' && (
          <Banner tone="error" message={t('form.storageFull')} />
        )
      }
      renderReview={({answers}) => (
        <DraftReview application={{...application, answers}} />
      )}
      onSubmit={submit}
    />
  );
}
