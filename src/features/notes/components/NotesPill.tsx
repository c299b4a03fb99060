import {useTranslation} from 'react-i18next';
import {Pill} from '@shared/components';
import {useNotes} from '../hooks/useNotes';

/** Tells in a list that a visit or an application has notes to read. */
export function NotesPill({subjectId}: {subjectId: string}) {
  const {t} = useTranslation('notes');
  const count = useNotes(subjectId).length;
  return count > 0 && <Pill icon="comment" label={t('count', {count})} />;
}
