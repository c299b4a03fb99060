import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row, Stack, TextField} from '@shared/components';
import {ADULT_AGE} from '@vereda/domain/forms/dates';
import {limitKind, meaningOf} from '../../services/fieldDraft';
import type {PartProps} from './partProps';

export function LimitsPart({
  draft,
  errors,
  others,
  change,
  currency,
}: PartProps & {currency: string}) {
  const {t} = useTranslation('templates');
  const kind = limitKind(draft.type, meaningOf(draft, others));
  if (!kind) {
    return null;
  }
  const isMoney = draft.type === 'currency';
  return (
    <Row wrap gap="md" align="flex-start">
      {(['min', 'max'] as const).map(limit => (
        <Stack key={limit} style={isMoney ? styles.amount : styles.count}>
          <TextField
            label={t(`limits.${kind}.${limit}`)}
            error={errors[limit]}
            placeholder={
              kind === 'age' && limit === 'min'
                ? String(ADULT_AGE)
                : t('limits.none')
            }
            prefix={isMoney ? currency : undefined}
            keyboardType={
              kind === 'value' ? 'numbers-and-punctuation' : 'number-pad'
            }
            value={draft[limit]}
            onChangeText={text => change({[limit]: text})}
          />
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {flex: 1},
  // Millions need the whole width of a phone.
  amount: {flexGrow: 1, flexBasis: 240},
});
