import {createStore} from 'zustand/vanilla';
import {entryOf, fieldsOf} from '@vereda/domain/forms/fields';
import {readTyped} from '@vereda/domain/forms/typing';
import type {
  Answer,
  Answers,
  Attachment,
} from '@vereda/domain/records/application';
import type {Field} from '@vereda/domain/records/formTemplate';
import {attachmentLoader, type AttachmentsPort} from './attachmentLoader';
import {statusOf, type FormEntries, type FormSetup} from './formStatus';
import {currentStep, stepsOf, type FormState} from './formState';

/** All that a form needs to reopen as it was left. Nothing hidden is in it. */
export interface FormDraft {
  answers: Answers;
  typed: Record<string, string>;
  step: number;
  /** The attachments that the answers name. */
  attachmentIds: string[];
}

export interface FormHost {
  attachments: AttachmentsPort;
  /** On every keystroke and choice. */
  onChange?(): void;
  /** Time to save: a field or step was left, or the camera is about to open. */
  onCheckpoint?(draft: FormDraft): void;
}

function withEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | undefined,
) {
  if (value !== undefined) {
    return {...record, [key]: value};
  }
  const rest = {...record};
  delete rest[key];
  return rest;
}

export function createFormStore(
  setup: FormSetup,
  initial: Partial<FormDraft>,
  host: FormHost,
) {
  const entries = {
    entered: initial.answers ?? {},
    typed: initial.typed ?? {},
    lost: [],
  };
  const store = createStore<FormState>(() => ({
    ...setup,
    ...entries,
    ...statusOf({...setup, ...entries}),
    step: initial.step ?? 0,
    left: new Set([
      ...Object.keys(entries.entered),
      ...Object.keys(entries.typed),
    ]),
    sought: undefined,
  }));
  const {getState, setState} = store;

  function update(
    change: Partial<FormSetup & FormEntries & Pick<FormState, 'left'>>,
  ) {
    setState(state => ({...change, ...statusOf({...state, ...change})}));
  }

  function draft(): FormDraft {
    const state = getState();
    return {
      answers: state.answers,
      typed: state.unread,
      step: currentStep(state),
      attachmentIds: state.attachmentIds,
    };
  }

  const checkpoint = () => host.onCheckpoint?.(draft());

  const stepFields = () =>
    getState().template.sections[currentStep(getState())]?.fields ?? [];

  /** Shows these fields' problems, and their answers as they were understood. */
  function leaveFields(fields: Field[]) {
    setState(({left, typed, unread}) => {
      const keys = new Set(fields.map(field => field.key));
      const kept = Object.entries(typed).filter(
        ([key]) => !keys.has(key) || entryOf(unread, key),
      );
      return {
        left: new Set([...left, ...keys]),
        typed: Object.fromEntries(kept),
      };
    });
  }

  function leave(field: Field) {
    leaveFields([field]);
    checkpoint();
  }

  function choose(field: Field, answer: Answer | undefined) {
    update({entered: withEntry(getState().entered, field.key, answer)});
    host.onChange?.();
    leave(field);
  }

  function goTo(step: number, sought?: string) {
    if (step > currentStep(getState())) {
      leaveFields(stepFields());
    }
    setState({step, sought});
    checkpoint();
  }

  function goToField(key: string) {
    const {sections} = getState().template;
    goTo(
      sections.findIndex(({fields}) => fields.some(field => field.key === key)),
      key,
    );
  }

  /** Goes to the first of these fields that has a problem, if one has. */
  function validate(fields: Field[]) {
    leaveFields(fields);
    const faulty = fields.find(({key}) => getState().problems.has(key));
    if (faulty) {
      goToField(faulty.key);
    }
    return !faulty;
  }

  function move(by: 1 | -1) {
    const steps = stepsOf(getState());
    const from = currentStep(getState());
    goTo(steps[steps.indexOf(from) + by] ?? from);
  }

  return {
    store,
    choose,
    draft,
    checkpoint,
    leave,
    goTo,
    goToField,
    configure: (next: FormSetup) => update(next),
    back: () => move(-1),
    found: () => setState({sought: undefined}),

    type(field: Field, text: string) {
      const {entered, typed, left, institution} = getState();
      const {answer} = readTyped(field, text, institution);
      update({
        entered: withEntry<Answer>(entered, field.key, answer),
        typed: withEntry(typed, field.key, text),
        left: new Set([...left].filter(key => key !== field.key)),
      });
      host.onChange?.();
    },

    /** Rejects when the file cannot be saved, and keeps the earlier answer. */
    async attach(field: Field, kind: Attachment['kind'], bytes: Uint8Array) {
      choose(field, await host.attachments.save(kind, bytes));
    },

    loadAttachment: attachmentLoader(store, host.attachments, {
      onRestored: choose,
      onLost: id => update({lost: [...getState().lost, id]}),
    }),

    next() {
      if (validate(stepFields())) {
        move(1);
      }
    },

    /** Gives the draft if all of it is valid, or else goes to its first problem. */
    finish: () =>
      validate(fieldsOf(getState().template)) ? draft() : undefined,
  };
}

export type FormStore = ReturnType<typeof createFormStore>;
