import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import {NoteSheet, type NoteSubject} from '@features/notes';
import {Button} from '@shared/components';
import {keyOf} from '../services/insights';
import {InsightCard} from './InsightCard';

const SHOWN_AT_FIRST = 5;

interface InsightListProps {
  insights: Insight[];
  now: number;
  /** On an agent's own screen, the day that it shows. */
  dayShown?: string;
}

export function InsightList({insights, ...card}: InsightListProps) {
  const {t} = useTranslation('supervision');
  const [showsAll, setShowsAll] = useState(false);
  // Held here, so that a note being typed outlives its card.
  const [resolving, setResolving] = useState<NoteSubject>();
  const shown = showsAll ? insights : insights.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      {shown.map(insight => (
        <InsightCard
          key={keyOf(insight)}
          {...card}
          insight={insight}
          onResolve={setResolving}
        />
      ))}
      {shown.length < insights.length && (
        <Button
          variant="quiet"
          icon="angle-down"
          label={t('actions.showMore', {count: insights.length - shown.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
      {resolving && (
        <NoteSheet
          subject={resolving}
          title={t('steps.whatDidYouFind')}
          onClose={() => setResolving(undefined)}
        />
      )}
    </>
  );
}
