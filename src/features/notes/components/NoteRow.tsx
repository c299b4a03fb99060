import {useTranslation} from 'react-i18next';
import type {Note} from '@vereda/domain/records/note';
import {useEntry, useUser, useUserNames} from '@core/hooks';
import {needsAttention} from '@core/sync/delivery';
import {SyncTrouble} from '@features/sync';
import {AppText, Avatar, Pill, Row, Stack} from '@shared/components';
import {useFormat} from '@shared/format';

export function NoteRow({note, now}: {note: Note; now: number}) {
  const {t} = useTranslation('notes');
  const format = useFormat();
  const unsent = useEntry('note', note.id)?.item;
  const isOwn = note.authorId === useUser().id;
  const nameOf = useUserNames();
  const author =
    nameOf(note.authorId) || note.authorName || t('formerColleague');

  return (
    <Row gap="md" align="flex-start">
      <Avatar name={author} size={32} tone={isOwn ? 'info' : 'accent'} />
      <Stack gap="xs" fill>
        <Stack gap="none">
          <AppText variant="label">{author}</AppText>
          <AppText variant="meta" tone="secondary">
            {`${format.dayLabel(note.createdAt, now)}, ${format.time(note.createdAt)}`}
          </AppText>
        </Stack>
        <AppText>{note.text}</AppText>
        {unsent &&
          (needsAttention(unsent) ? (
            <SyncTrouble entity="note" id={note.id} />
          ) : (
            <Pill icon="clock-o" label={t('unsent')} />
          ))}
      </Stack>
    </Row>
  );
}
