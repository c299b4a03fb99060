import {useTranslation} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {FormPage} from '@features/forms';
import {EmptyState, useToast} from '@shared/components';
import {fieldsOf, type FormContent} from '@vereda/domain/forms/fields';
import type {PreviewForm} from '../hooks/usePreviewForm';

// The page around the preview has kept clear of the screen's edges already.
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

interface FormPreviewProps {
  content: FormContent;
  form: PreviewForm;
}

export function FormPreview({content, form}: FormPreviewProps) {
  const {t} = useTranslation('templates');
  const toast = useToast();
  return fieldsOf(content).length === 0 ? (
    <EmptyState
      icon="mobile"
      title={t('preview.empty')}
      message={t('preview.emptyHint')}
    />
  ) : (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <FormPage form={form} onSubmit={() => toast(t('preview.valid'))} />
    </SafeAreaInsetsContext>
  );
}
