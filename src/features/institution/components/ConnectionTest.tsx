import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerCommand} from '@core/hooks';
import {
  Banner,
  Button,
  PRODUCT_ICONS,
  SettingsRow,
  Sheet,
  Stack,
} from '@shared/components';
import {useErrorText} from '@shared/hooks/useErrorText';
import type {ConnectionInput} from '@vereda/domain/coreBanking/connection';
import {testConnection} from '@vereda/domain/coreBanking/wire';
import {CoreSaid} from './CoreSaid';

interface ConnectionTestProps {
  id: string;
  check: () => ConnectionInput | undefined;
}

export function ConnectionTest({id, check}: ConnectionTestProps) {
  const {t} = useTranslation('institution');
  const errorText = useErrorText();
  const {run, error} = useServerCommand(testConnection);
  const [result, setResult] = useState<Awaited<ReturnType<typeof run>>>();
  const [isShown, setIsShown] = useState(false);
  const close = () => setIsShown(false);

  async function test() {
    const body = check();
    if (body) {
      setResult(await run({params: {id}, body}));
      setIsShown(true);
    }
  }

  return (
    <>
      <Button
        fill
        variant="secondary"
        label={t('test.action')}
        onPress={test}
      />
      <Sheet
        visible={isShown}
        title={t('test.title')}
        onClose={close}
        footer={<Button label={t('actions.done')} onPress={close} />}>
        {error && <Banner tone="warning" message={errorText(error)} />}
        {result?.ok === false && (
          <>
            <Banner
              tone="error"
              title={t(`causes.${result.code}.title`)}
              message={t('test.advice')}
            />
            <CoreSaid detail={result.detail} />
          </>
        )}
        {result?.ok && (
          <>
            <Banner
              tone="success"
              title={t('test.works')}
              message={t('test.products', {count: result.products.length})}
            />
            <Stack gap="none">
              {result.products.map(({code, name, type}) => (
                <SettingsRow
                  key={type + code}
                  icon={PRODUCT_ICONS[type]}
                  label={name}
                  value={t(`productTypes.${type}`)}
                />
              ))}
            </Stack>
          </>
        )}
      </Sheet>
    </>
  );
}
