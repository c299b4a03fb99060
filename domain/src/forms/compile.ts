import {comparisonsOf, type SubjectKind} from '../conditions/comparisons';
import type {Field, FieldMeaning, Section} from '../records/formTemplate';
import {dependencyOrder} from './dependencyOrder';
import {
  isCalculated,
  SUBJECT_KINDS,
  takesPattern,
  type FormLayout,
} from './fields';
import {compileFormula, type Formula} from './formula';
import {impliedMeaning} from './meanings';
import {compilePattern, type Pattern} from './pattern';

export interface CompiledField {
  field: Field;
  kind: SubjectKind;
  options: Set<string>;
  meaning: FieldMeaning | undefined;
  pattern: Pattern | undefined;
  formula: Formula | undefined;
  dependsOn: string[];
}

interface CompiledForm {
  /** In the order shown. */
  fields: CompiledField[];
  byKey: Map<string, CompiledField>;
  /** Conditional and calculated fields, each after those that it reads. */
  derived: CompiledField[];
  circular: Set<CompiledField>;
}

// Templates are never changed in place, so identity is a safe key.
function memoized<Source extends object, Result>(
  compile: (source: Source) => Result,
) {
  const results = new WeakMap<Source, Result>();
  return (source: Source) => {
    let result = results.get(source);
    if (result === undefined) {
      result = compile(source);
      results.set(source, result);
    }
    return result;
  };
}

export const compileField = memoized((field: Field): CompiledField => {
  const formula = isCalculated(field)
    ? compileFormula(field.formula ?? '')
    : undefined;
  const reads = [
    ...comparisonsOf(field.showIf),
    ...(formula?.references ?? []),
  ];
  return {
    field,
    kind: SUBJECT_KINDS[field.type],
    options: new Set(field.options),
    meaning: impliedMeaning(field),
    pattern:
      field.regex && takesPattern(field.type)
        ? compilePattern(field.regex)
        : undefined,
    formula,
    dependsOn: reads.map(({key}) => key),
  };
});

const compileSections = memoized((sections: Section[]): CompiledForm => {
  const fields = sections.flatMap(section => section.fields.map(compileField));
  const byKey = new Map(fields.map(each => [each.field.key, each]));
  const {ordered, stuck, dependents} = dependencyOrder(
    fields.filter(({field}) => field.showIf || isCalculated(field)),
    ({dependsOn}) => dependsOn.flatMap(key => byKey.get(key) ?? []),
  );
  // Going the other way sheds the fields that only follow from a cycle.
  const backwards = dependencyOrder(stuck, each => dependents.get(each) ?? []);
  return {
    fields,
    byKey,
    derived: [...ordered, ...stuck],
    circular: new Set(backwards.stuck),
  };
});

/** Takes any draft, however broken, since the editor previews it live. */
export const compileForm = ({sections}: FormLayout) =>
  compileSections(sections);
