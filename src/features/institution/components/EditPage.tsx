import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FormProblem, Page, Row} from '@shared/components';
import type {Form} from '@shared/hooks/useForm';

export interface EditPageProps<Value> {
  title: string;
  subtitle?: string;
  wide?: boolean;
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
  const {t} = useTranslation();

  async function submit() {
    const value = form.check();
    if (value && (await save(value))) {
      form.leave(t('states.saved'));
    }
  }

  return (
    <Page
      {...page}
      footer={
        <>
          <FormProblem error={saveError} mistakes={form.errorCount} />
          <Row wrap>
            {besideSave}
            <Button fill label={t('actions.save')} onPress={submit} />
          </Row>
        </>
      }
    />
  );
}
