import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerCommand, useWorkspace} from '@core/hooks';
import {
  Button,
  Card,
  FormProblem,
  Page,
  SettingsGroup,
  SettingsRow,
  TextField,
} from '@shared/components';
import {readWith, useForm} from '@shared/hooks/useForm';
import {createApiKey, MAX_KEY_NAME} from '@vereda/domain/integrations/apiKeys';
import {ApiGuide} from '../components/ApiGuide';
import {SecretPage} from '../components/SecretPage';

const TERMS = [
  {term: 'reads', icon: 'eye', tone: 'info'},
  {term: 'private', icon: 'shield', tone: 'success'},
  {term: 'yours', icon: 'user', tone: 'accent'},
] as const;

export function NewApiKeyScreen() {
  const {t} = useTranslation('integrations');
  const {run, error} = useServerCommand(createApiKey);
  const [{name, key}, setCreated] = useState({name: '', key: ''});
  const form = useForm({name}, typed => readWith(createApiKey.body, typed));
  const [id] = useState(useWorkspace().newId);

  async function create() {
    const body = form.check();
    const reply = body && (await run({params: {id}, body}));
    if (reply) {
      setCreated({...form.typed, ...reply});
    }
  }

  if (key) {
    return (
      <SecretPage
        kind="apiKey"
        name={name}
        secret={key}
        onDone={() => form.leave(t('keys.created'))}>
        <ApiGuide />
      </SecretPage>
    );
  }
  return (
    <Page
      title={t('keys.new')}
      footer={
        <>
          <FormProblem error={error} />
          <Button label={t('keys.create')} onPress={create} />
        </>
      }>
      <Card>
        <TextField
          {...form.text('name', t('needsName'))}
          wraps
          label={t('name')}
          placeholder={t('keys.namePlaceholder')}
          help={t('keys.nameHelp')}
          maxLength={MAX_KEY_NAME}
        />
      </Card>
      <SettingsGroup>
        {TERMS.map(({term, ...look}) => (
          <SettingsRow
            key={term}
            {...look}
            label={t(`keys.terms.${term}.label`)}
            help={t(`keys.terms.${term}.help`)}
          />
        ))}
      </SettingsGroup>
    </Page>
  );
}
