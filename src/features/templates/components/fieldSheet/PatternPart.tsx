import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pill, Stack, TextField} from '@shared/components';
import {compileField} from '@vereda/domain/forms/compile';
import {readText} from '@vereda/domain/forms/typing';
import {blankField} from '../../services/fieldDraft';
import type {PartProps} from './partProps';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: 500,
} as const;

export function PatternPart({draft: {type, regex}, errors, change}: PartProps) {
  const {t} = useTranslation('templates');
  const [example, setExample] = useState('');
  const {field, pattern} = useMemo(
    () => compileField({...blankField(type), regex: regex.trim()}),
    [type, regex],
  );
  const answer = readText(field, example);

  return (
    <>
      <TextField
        {...VERBATIM}
        optional
        label={t('pattern.label')}
        help={t('pattern.help')}
        error={errors.regex}
        value={regex}
        onChangeText={text => change({regex: text})}
      />
      {field.regex ? (
        <Stack gap="sm" aria-live="polite">
          <TextField
            {...VERBATIM}
            label={t('pattern.example')}
            value={example}
            onChangeText={setExample}
          />
          {answer !== '' &&
            (pattern?.(answer) ? (
              <Pill
                tone="success"
                icon="check"
                label={t('pattern.accepted', {answer})}
              />
            ) : (
              <Pill
                tone="error"
                icon="times"
                label={t(pattern ? 'pattern.refused' : 'pattern.invalid')}
              />
            ))}
        </Stack>
      ) : null}
    </>
  );
}
