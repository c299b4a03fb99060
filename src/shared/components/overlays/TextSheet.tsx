import {useRef, useState} from 'react';
import {Button} from '../buttons/Button';
import {Chip} from '../buttons/Chip';
import {ChipRow} from '../buttons/ChipRow';
import {FormProblem} from '../feedback/FormProblem';
import {TextField} from '../inputs/TextField';
import {Sheet} from './Sheet';

interface TextSheetProps {
  title: string;
  label: string;
  help: string;
  maxLength: number;
  /** The error for an empty text. */
  required: string;
  /** Usual answers, which save typing. */
  suggestions?: string[];
  submitLabel: string;
  danger?: boolean;
  /** Why the command failed, if it did. */
  error?: unknown;
  /** The sheet closes if this gives, or promises, something truthy. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** Asks for a note or a reason. */
export function TextSheet({
  title,
  required,
  suggestions,
  submitLabel,
  danger,
  error,
  onSubmit,
  onClose,
  ...field
}: TextSheetProps) {
  const [typed, setTyped] = useState('');
  const [wasTried, setWasTried] = useState(false);
  // The button can be pressed again while the sheet slides out.
  const isDone = useRef(false);
  const text = typed.trim();

  async function submit() {
    setWasTried(true);
    if (text && !isDone.current && (await onSubmit(text))) {
      isDone.current = true;
      onClose();
    }
  }

  return (
    <Sheet
      visible
      title={title}
      dirty={Boolean(text)}
      onClose={onClose}
      footer={
        <>
          <FormProblem error={error} />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={submitLabel}
            onPress={submit}
          />
        </>
      }>
      <TextField
        {...field}
        multiline
        autoFocus={!suggestions}
        error={wasTried && !text ? required : undefined}
        value={typed}
        onChangeText={setTyped}
      />
      {suggestions && !text && (
        <ChipRow>
          {suggestions.map(usual => (
            <Chip key={usual} label={usual} onPress={() => setTyped(usual)} />
          ))}
        </ChipRow>
      )}
    </Sheet>
  );
}
