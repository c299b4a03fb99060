import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServerQuery} from '@core/hooks';
import {Button, SelectField, Stack, TextField} from '@shared/components';
import type {Connection} from '@vereda/domain/coreBanking/connection';
import {testConnection} from '@vereda/domain/coreBanking/wire';
import type {ProductType} from '@vereda/domain/records/product';

interface CodeProps {
  code: string;
  onChange: (code: string) => void;
}

export function TypedCodeField({
  code,
  onChange,
  help,
}: CodeProps & {help?: string}) {
  const {t} = useTranslation('institution');
  return (
    <TextField
      label={t('terms.code')}
      help={help}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      value={code}
      onChangeText={onChange}
    />
  );
}

interface CoreProductFieldProps extends CodeProps {
  connection: Connection;
  type: ProductType;
}

/** Picked from the core's own list, or typed when that cannot be had. */
export function CoreProductField({
  connection,
  type,
  code,
  onChange,
}: CoreProductFieldProps) {
  const {t} = useTranslation('institution');
  const [isTyping, setIsTyping] = useState(false);
  const {data, error} = useServerQuery(testConnection, {
    params: {id: connection.id},
    body: connection,
  });
  const listed = data?.ok
    ? data.products.filter(product => product.type === type)
    : [];
  const isUnlisted =
    data?.ok &&
    code.trim() &&
    !listed.some(product => product.code === code.trim());

  function help() {
    if (!data) {
      return t(error ? 'terms.noList' : 'terms.loadingList');
    }
    if (!data.ok) {
      return t('terms.noList');
    }
    if (listed.length === 0) {
      return t('terms.noneOfType');
    }
    return isUnlisted ? t('terms.unlisted', {code}) : undefined;
  }

  if (isTyping || ((data || error) && listed.length === 0)) {
    return (
      <TypedCodeField
        code={code}
        help={help()}
        onChange={typed => {
          setIsTyping(true);
          onChange(typed);
        }}
      />
    );
  }
  return (
    <Stack gap="xs">
      <SelectField
        label={t('terms.coreProduct')}
        help={help()}
        options={listed.map(product => ({
          value: product.code,
          label: product.name,
          description: t('hub.code', {code: product.code}),
        }))}
        value={code}
        onChange={onChange}
      />
      <Button
        compact
        variant="quiet"
        label={t('terms.typeCode')}
        onPress={() => setIsTyping(true)}
      />
    </Stack>
  );
}
