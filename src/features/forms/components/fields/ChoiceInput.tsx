import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  Field,
  MultiSelectField,
  SelectField,
} from '@shared/components';
import {useField, type FieldInputProps} from '../../hooks/useField';

const MOST_CHIPS = 6;
const LONGEST_CHIP = 28;

/** A few short options show at once, so that an answer takes one tap. */
const fitsInChips = (options: string[]) =>
  options.length <= MOST_CHIPS &&
  options.every(option => option.length <= LONGEST_CHIP);

export function ChoiceInput({form, field}: FieldInputProps) {
  const {t} = useTranslation();
  const {answer, text, frame} = useField({form, field});
  const options = [...new Set(field.options)];
  const multiple = field.type === 'multiselect';
  const chosen = Array.isArray(answer)
    ? answer
    : options.filter(option => option === text);

  const chooseAll = (picked: string[]) =>
    form.choose(
      field,
      options.filter(option => picked.includes(option)),
    );

  function toggle(option: string) {
    const wasChosen = chosen.includes(option);
    if (multiple) {
      chooseAll(
        wasChosen
          ? chosen.filter(other => other !== option)
          : [...chosen, option],
      );
    } else {
      form.choose(field, wasChosen && !field.required ? undefined : option);
    }
  }

  if (fitsInChips(options)) {
    return (
      <Field {...frame}>
        <ChipRow
          role={multiple ? 'group' : 'radiogroup'}
          aria-label={field.label}>
          {options.map(option => (
            <Chip
              key={option}
              label={option}
              icon={
                multiple
                  ? chosen.includes(option)
                    ? 'check-square'
                    : 'square-o'
                  : undefined
              }
              multiple={multiple}
              selected={chosen.includes(option)}
              onPress={() => toggle(option)}
            />
          ))}
        </ChipRow>
      </Field>
    );
  }

  const listed = options.map(option => ({value: option, label: option}));
  const none =
    text && !field.required ? [{value: '', label: t('words.none')}] : [];
  return multiple ? (
    <MultiSelectField
      {...frame}
      options={listed}
      value={chosen}
      onChange={chooseAll}
      onBlur={() => form.leave(field)}
    />
  ) : (
    <SelectField
      {...frame}
      options={[...none, ...listed]}
      value={text}
      onChange={option => form.choose(field, option)}
      onBlur={() => form.leave(field)}
    />
  );
}
