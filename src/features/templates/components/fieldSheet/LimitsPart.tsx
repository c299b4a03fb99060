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
  // Millions need the whole width.
  const isMoney = draft.type === 'currency';
  const Pair = isMoney ? Stack : Row;
  return (
    <Pair gap="md" align="stretch">
      {(['min', 'max'] as const).map(limit => (
        <Stack key={limit} fill={!isMoney}>
          <TextField
            label={t(`limits.${kind}.${limit}`)}
            error={errors[limit]}
            prefix={isMoney ? currency : undefined}
            keyboardType={
              kind === 'value' ? 'numbers-and-punctuation' : 'number-pad'
            }
            value={draft[limit]}
            onChangeText={text => change({[limit]: text})}
          />
        </Stack>
      ))}
    </Pair>
  );
}
