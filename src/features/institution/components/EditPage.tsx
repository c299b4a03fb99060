import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FieldError, Page, Row} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {Form} from '@shared/hooks/useForm';

export interface EditPageProps<Value> {
  title: string;
  subtitle?: string;
  form: Pick<Form<object, Value>, 'errorCount' | 'check' | 'leave'>;
  /** Gives something truthy once it is saved. */
  save: (value: Value) => unknown;
  saveError?: unknown;
  besideSave?: ReactNode;
  children: ReactNode;
}

export function EditPage<Value>({
  form,
  save,
  saveError,
  besideSave,
  ...page
}: EditPageProps<Value>) {
  const {t} = useTranslation('institution');
  const errorText = useErrorText();

  async function submit() {
    const value = form.check();
    if (value && (await save(value))) {
      form.leave(t('states.saved'));
    }
  }

  const refusal = saveError ? errorText(saveError) : undefined;
  const count = form.errorCount;
  return (
    <Page
      {...page}
      footer={
        <>
          <FieldError error={count > 0 ? t('toCorrect', {count}) : refusal} />
          <Row gap="sm">
            {besideSave}
            <Button fill label={t('actions.save')} onPress={submit} />
          </Row>
        </>
      }
    />
  );
}
