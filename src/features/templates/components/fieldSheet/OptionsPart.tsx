import {useTranslation} from 'react-i18next';
import {Pill, Row, Stack, TextField} from '@shared/components';
import {readOptions} from '../../services/fieldDraft';
import type {PartProps} from './partProps';

const MOST_SHOWN = 8;

export function OptionsPart({draft, errors, change}: PartProps) {
  const {t} = useTranslation('templates');
  const options = readOptions(draft.options);
  return (
    <Stack gap="sm">
      <TextField
        multiline
        numberOfLines={MOST_SHOWN}
        label={t('field.options')}
        help={t('field.optionsHelp')}
        error={errors.options}
        value={draft.options}
        onChangeText={text => change({options: text})}
      />
      {options.length > 0 && (
        <Row wrap gap="xs">
          {options.slice(0, MOST_SHOWN).map(option => (
            <Pill key={option} label={option} tone="info" />
          ))}
          {options.length > MOST_SHOWN && (
            <Pill
              label={t('field.moreOptions', {
                more: options.length - MOST_SHOWN,
              })}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}
