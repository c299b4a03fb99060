import {isCalculated} from '@vereda/domain/forms/fields';
import type {Field, Section} from '@vereda/domain/records/formTemplate';
import type {FormEntries, FormSetup, FormStatus} from './formStatus';

export interface FormState extends FormSetup, FormEntries, FormStatus {
  /** A section's position. The review comes after the last. */
  step: number;
  /** The fields that the agent has been through. */
  left: Set<string>;
  /** The field to bring into view. */
  sought: string | undefined;
}

export const reviewStep = ({template}: FormState) => template.sections.length;

/** The sections that have something to show, and then the review. */
export const stepsOf = (state: FormState) => [
  ...state.template.sections.flatMap(({fields}, step) =>
    fields.some(({key}) => !state.hidden.has(key)) ? [step] : [],
  ),
  reviewStep(state),
];

export const currentStep = (state: FormState) =>
  stepsOf(state).find(step => step >= state.step) ?? reviewStep(state);

/** A field's problem, once the agent has had the chance to answer it. */
export function shownProblem(state: FormState, field: Field) {
  const problem = state.problems.get(field.key);
  const isDue =
    state.left.has(field.key) ||
    state.step >= reviewStep(state) ||
    problem?.code === 'attachment_missing' ||
    (isCalculated(field) && problem?.code !== 'not_calculable');
  return isDue ? problem : undefined;
}

/** How many problems a section shows, or else whether it is done. */
export function stepMark(state: FormState, {fields}: Section) {
  const isDone =
    fields.some(({key}) => state.left.has(key)) &&
    !fields.some(({key}) => state.problems.has(key));
  return (
    fields.filter(field => shownProblem(state, field)).length ||
    (isDone ? 'done' : 'open')
  );
}
