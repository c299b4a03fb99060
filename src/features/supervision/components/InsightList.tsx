import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import type {NoteSubject} from '@features/notes';
import {Button} from '@shared/components';
import {keyOf} from '../services/insights';
import {InsightCard} from './InsightCard';

const SHOWN_AT_FIRST = 5;

interface InsightListProps {
  insights: Insight[];
  now: number;
  /** On an agent's own screen, the day that it shows. */
  dayShown?: string;
  onResolve: (subject: NoteSubject) => void;
}

export function InsightList({insights, ...card}: InsightListProps) {
  const {t} = useTranslation('supervision');
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? insights : insights.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      {shown.map(insight => (
        <InsightCard key={keyOf(insight)} {...card} insight={insight} />
      ))}
      {shown.length < insights.length && (
        <Button
          variant="quiet"
          icon="angle-down"
          label={t('actions.showMore', {count: insights.length - shown.length})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
