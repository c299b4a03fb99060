import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {entryOf, isCalculated} from '@vereda/domain/forms/fields';
import type {Field} from '@vereda/domain/records/formTemplate';
import {shownProblem} from '../services/formState';
import type {FormStore} from '../services/formStore';
import {problemText} from '../services/problemText';

export interface FieldInputProps {
  form: FormStore;
  field: Field;
}

/** Subscribes to one field, so that no other field's keystroke renders it. */
export function useField({form, field}: FieldInputProps) {
  const {t} = useTranslation('forms');
  const {answer, typed, institution, code, limit} = useStore(
    form.store,
    useShallow(state => ({
      answer: entryOf(state.answers, field.key),
      typed: entryOf(state.typed, field.key),
      institution: state.institution,
      ...shownProblem(state, field),
    })),
  );
  const frame = {
    label: field.label,
    help: field.help,
    optional: !field.required && !isCalculated(field),
    error: code && problemText(t, field.type, {code, limit}, institution),
  };
  const text = typeof answer === 'string' ? answer : undefined;
  return {answer, text, typed, institution, frame};
}
