import {useTranslation} from 'react-i18next';
import {NoteSheet, type NoteSubject} from '@features/notes';

interface ResolveSheetProps {
  subject: NoteSubject | undefined;
  onClose: () => void;
}

/** The screen holds it, so that a note being typed outlives its card. */
export function ResolveSheet({subject, onClose}: ResolveSheetProps) {
  const {t} = useTranslation('supervision');
  return (
    subject && (
      <NoteSheet
        subject={subject}
        title={t('steps.whatDidYouFind')}
        onClose={onClose}
      />
    )
  );
}
