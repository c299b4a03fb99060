import {useState} from 'react';
import {useNavigation} from '@react-navigation/native';
import type {z} from 'zod';
import {useLeaveGuard, useToast} from '@shared/components';

/** What was typed, read as a value; or the inputs that are at fault. */
export interface Reading<Value> {
  value?: Value;
  invalid: PropertyKey[];
}

export function readWith<Schema extends z.ZodType>(
  schema: Schema,
  candidate: unknown,
): Reading<z.output<Schema>> {
  const {data, error} = schema.safeParse(candidate);
  const invalid = error?.issues.flatMap(({path}) => path.slice(0, 1));
  return {value: data, invalid: [...new Set(invalid)]};
}

type TextName<Typed> = {
  [Name in keyof Typed]-?: Typed[Name] extends string ? Name : never;
}[keyof Typed];

/**
 * A screen's form, which asks before it is left unsaved. It holds only what was
 * changed here, so that a colleague's other changes stand.
 */
export function useForm<Typed extends object, Value>(
  stored: Typed,
  read: (typed: Typed) => Reading<Value>,
) {
  const [changes, setChanges] = useState<Partial<Typed>>({});
  const [left, setLeft] = useState<PropertyKey[]>([]);
  const [wasChecked, setWasChecked] = useState(false);
  const typed: Typed = {...stored, ...changes};
  const {value, invalid} = read(typed);
  const navigation = useNavigation();
  const toast = useToast();
  const allowLeaving = useLeaveGuard(
    JSON.stringify(typed) !== JSON.stringify(stored),
  );

  return {
    typed,
    value,
    change: (more: Partial<Typed>) => setChanges(held => ({...held, ...more})),
    errorCount: wasChecked ? invalid.length : 0,

    /** The value, or undefined with every error now shown. */
    check() {
      setWasChecked(true);
      return value;
    },

    leave(confirmation: string) {
      allowLeaving();
      toast(confirmation);
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },

    /** Props for a text field. Its error shows once the field has been left. */
    text: (name: TextName<Typed>, error: string) => ({
      value: String(typed[name]),
      error:
        invalid.includes(name) && (wasChecked || left.includes(name))
          ? error
          : undefined,
      onChangeText: (text: string) =>
        setChanges(held => ({...held, [name]: text})),
      onBlur: () => setLeft(names => [...names, name]),
    }),
  };
}

export type Form<Typed extends object, Value = unknown> = ReturnType<
  typeof useForm<Typed, Value>
>;
