import {useTranslation} from 'react-i18next';
import {Row, Stack, TextField} from '@shared/components';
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
  return (
    <Row gap="md" align="flex-start">
      {(['min', 'max'] as const).map(limit => (
        <Stack key={limit} fill>
          <TextField
            label={t(`limits.${kind}.${limit}`)}
            error={errors[limit]}
            prefix={draft.type === 'currency' ? currency : undefined}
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
