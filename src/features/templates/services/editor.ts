import type {FormContent} from '@vereda/domain/forms/fields';
import type {TemplateProblem} from '@vereda/domain/forms/templateProblems';
import type {MoneyFormat} from '@vereda/domain/numbers/format';
import type {
  EligibilityRule,
  Field,
  Section,
} from '@vereda/domain/records/formTemplate';
import type {Edit} from './edits';

export type EditorSheet =
  | {kind: 'section'; section?: Section}
  | {kind: 'sectionMenu' | 'fieldType'; section: Section}
  | {kind: 'field' | 'fieldMenu'; section: Section; field: Field}
  | {kind: 'rule'; rule?: EligibilityRule}
  | {kind: 'problems'};

/** What every part of the editor works with. */
export interface Editor {
  content: FormContent;
  problems: TemplateProblem[];
  institution: MoneyFormat;
  /** Whether the product's core also takes field names of the lender's own. */
  takesOwnNames: boolean;
  /** Saves an edit. If it cannot, it says why and gives false. */
  apply(edit: Edit): boolean;
  open(sheet: EditorSheet): void;
  close(): void;
}
