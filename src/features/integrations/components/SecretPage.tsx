import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '@core/hooks';
import {Banner, Button, Card, Page} from '@shared/components';
import {CodeText} from './CodeText';

interface SecretPageProps {
  kind: 'webhook' | 'apiKey';
  name: string;
  secret: string;
  onDone: () => void;
  children?: ReactNode;
}

export function SecretPage({
  kind,
  name,
  secret,
  onDone,
  children,
}: SecretPageProps) {
  const {t} = useTranslation('integrations');
  const {links} = useDevice();
  return (
    <Page
      title={name}
      onBack={onDone}
      footer={<Button label={t('actions.done')} onPress={onDone} />}>
      <Banner
        tone="warning"
        icon="eye-slash"
        title={t('secret.once')}
        message={t(`secret.${kind}.advice`)}
      />
      <Card>
        <CodeText label={t(`secret.${kind}.label`)} value={secret} />
        <Button
          variant="secondary"
          icon="clone"
          label={t('secret.copy')}
          onPress={() => links.share(secret)}
        />
      </Card>
      {children}
    </Page>
  );
}
