import {useTranslation} from 'react-i18next';
import {
  Chip,
  Row,
  SelectField,
  Stack,
  SwitchRow,
  TextField,
} from '@shared/components';
import {isNumeric} from '@vereda/domain/forms/fields';
import {namesOf} from '../../services/formulaText';
import type {PartProps} from './partProps';

const SIGNS = ['+', '−', '×', '÷', '(', ')'];

export function FormulaPart({draft, errors, others, change}: PartProps) {
  const {t} = useTranslation('templates');
  const names = namesOf(others);
  const append = (token: string) =>
    change({formula: `${draft.formula.trim()} ${token} `.trimStart()});

  const inputs = others.flatMap(({key, type}) => {
    const name = names.get(key) ?? '';
    if (type === 'date') {
      return {value: `age([${name}])`, label: t('formula.yearsSince', {name})};
    }
    return isNumeric(type) ? {value: `[${name}]`, label: name} : [];
  });

  return (
    <>
      <SwitchRow
        label={t('formula.calculated')}
        help={t('formula.calculatedHelp')}
        value={draft.calculated}
        onChange={calculated => change({calculated})}
      />
      {draft.calculated && (
        <Stack gap="sm">
          <TextField
            multiline
            label={t('formula.label')}
            help={t('formula.help')}
            error={errors.formula}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={4000}
            value={draft.formula}
            onChangeText={formula => change({formula})}
          />
          <Row wrap>
            {SIGNS.map(sign => (
              <Chip key={sign} label={sign} onPress={() => append(sign)} />
            ))}
          </Row>
          <SelectField
            label={t('formula.insert')}
            help={
              inputs.length === 0 ? t('formula.nothingToInsert') : undefined
            }
            disabled={inputs.length === 0}
            options={inputs}
            value={undefined}
            onChange={append}
          />
        </Stack>
      )}
    </>
  );
}
