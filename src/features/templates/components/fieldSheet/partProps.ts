import type {Field} from '@vereda/domain/records/formTemplate';
import type {FieldDraft} from '../../services/fieldDraft';
import type {FieldErrors} from '../../services/readField';

export interface PartProps {
  draft: FieldDraft;
  errors: FieldErrors;
  /** The form's other fields. */
  others: Field[];
  change: (changes: Partial<FieldDraft>) => void;
}
