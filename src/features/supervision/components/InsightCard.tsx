import {useTranslation} from 'react-i18next';
import type {Insight} from '@vereda/domain/supervision/insights/insight';
import type {NoteSubject} from '@features/notes';
import {AppText, Button, Card, IconTile, Row, Stack} from '@shared/components';
import {useInsightText} from '../hooks/useInsightText';
import {useNextSteps} from '../hooks/useNextSteps';
import {subjectOf} from '../services/insights';
import {lookOf} from '../services/looks';

interface InsightCardProps {
  insight: Insight;
  now: number;
  dayShown?: string;
  onResolve: (subject: NoteSubject) => void;
}

export function InsightCard({
  insight,
  now,
  dayShown,
  onResolve,
}: InsightCardProps) {
  const {t} = useTranslation('supervision');
  const {agent, title, evidence} = useInsightText(insight, now);
  const subject = subjectOf(insight);
  const steps = useNextSteps(insight, dayShown).concat(
    subject
      ? {label: t('steps.resolve'), onPress: () => onResolve(subject)}
      : [],
  );

  return (
    <Card
      role="group"
      aria-label={agent ? `${agent}: ${title}` : title}
      gap="sm">
      <Row gap="md">
        <IconTile {...lookOf(insight)} />
        <Stack gap="none" fill>
          {agent && !dayShown ? (
            <AppText variant="label" tone="secondary">
              {agent}
            </AppText>
          ) : null}
          <AppText variant="title">{title}</AppText>
        </Stack>
      </Row>
      <AppText variant="meta" tone="secondary">
        {evidence}
      </AppText>
      {steps.length > 0 && (
        <Row wrap>
          {steps.map((step, index) => (
            <Button
              key={step.label}
              {...step}
              compact
              variant={index === 0 ? 'secondary' : 'quiet'}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
