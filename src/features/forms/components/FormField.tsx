import {memo, useEffect, useRef, type ComponentType} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {isCalculated} from '@vereda/domain/forms/fields';
import type {FieldType} from '@vereda/domain/records/formTemplate';
import type {FieldInputProps} from '../hooks/useField';
import {CalculatedValue} from './fields/CalculatedValue';
import {ChoiceInput} from './fields/ChoiceInput';
import {DateInput} from './fields/DateInput';
import {GeoInput} from './fields/GeoInput';
import {PhotoInput} from './fields/PhotoInput';
import {SignatureInput} from './fields/SignatureInput';
import {TypedInput} from './fields/TypedInput';

const INPUTS: Record<FieldType, ComponentType<FieldInputProps>> = {
  text: TypedInput,
  number: TypedInput,
  currency: TypedInput,
  date: DateInput,
  select: ChoiceInput,
  multiselect: ChoiceInput,
  phone: TypedInput,
  idNumber: TypedInput,
  photo: PhotoInput,
  signature: SignatureInput,
  geo: GeoInput,
};

interface FormFieldProps extends FieldInputProps {
  reveal: (view: View) => void;
}

function FormFieldView({form, field, reveal}: FormFieldProps) {
  const view = useRef<View>(null);
  const isHidden = useStore(form.store, ({hidden}) => hidden.has(field.key));
  const isSought = useStore(form.store, ({sought}) => sought === field.key);

  useEffect(() => {
    if (isSought && view.current) {
      reveal(view.current);
      form.found();
    }
  }, [isSought, form, reveal]);

  const Input = isCalculated(field) ? CalculatedValue : INPUTS[field.type];
  return isHidden ? null : (
    <View ref={view}>
      <Input form={form} field={field} />
    </View>
  );
}

export const FormField = memo(FormFieldView);
