import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  isAuditAction,
  TOPIC_OF,
  type AuditEntry,
  type AuditTopic,
} from '@vereda/domain/privacy/auditLog';
import {useUserNames} from '@core/hooks';
import {
  AppText,
  Card,
  IconTile,
  Row,
  Stack,
  type IconName,
} from '@shared/components';
import {spacing, type Tone} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {useIsTablet} from '@shared/hooks/useIsTablet';
import {useSubjectName} from '../hooks/useSubjectName';

const LOOKS: Record<AuditTopic | 'failure', {icon: IconName; tone: Tone}> = {
  signIns: {icon: 'sign-in', tone: 'neutral'},
  dataAccess: {icon: 'eye', tone: 'warning'},
  erasure: {icon: 'eraser', tone: 'success'},
  people: {icon: 'users', tone: 'accent'},
  setup: {icon: 'sliders', tone: 'info'},
  failure: {icon: 'exclamation-triangle', tone: 'error'},
};

interface AuditRowProps {
  entry: AuditEntry;
  serverName: string | undefined;
}

export function AuditRow({entry, serverName}: AuditRowProps) {
  const {t} = useTranslation('audit');
  const format = useFormat();
  const isTablet = useIsTablet();
  const {action, actorId, subjectId, at} = entry;
  const nameOf = useUserNames();
  const subjectName = useSubjectName(subjectId) ?? serverName;
  // Enough to tell that two events are about the same thing.
  const shortId = (id: string) =>
    t('reference', {id: id.slice(0, 8).toUpperCase()});
  const isKnown = isAuditAction(action);
  const isFailure = action === 'signInFailed';
  const topic = isKnown ? TOPIC_OF[action] : 'setup';
  const who = actorId
    ? (nameOf(actorId) ?? shortId(actorId))
    : t(isFailure ? 'actors.stranger' : 'actors.operator');
  const subject =
    subjectId && (subjectId !== actorId || topic !== 'signIns')
      ? (subjectName ?? shortId(subjectId))
      : undefined;
  const column = isTablet && styles.column;

  return (
    <Card style={isTablet && styles.dense}>
      <Row gap="md" align={isTablet ? 'center' : 'flex-start'}>
        <IconTile {...LOOKS[isFailure ? 'failure' : topic]} size={36} />
        <Stack
          gap={isTablet ? 'lg' : 'xxs'}
          fill
          style={isTablet && styles.columns}>
          <AppText variant="strong" style={column}>
            {isKnown ? t(`events.${action}`) : action}
          </AppText>
          {subject || isTablet ? (
            <AppText variant="meta" style={column}>
              {subject}
            </AppText>
          ) : null}
          <AppText variant="meta" tone="secondary" style={column}>
            {t('byLine', {time: format.time(at), who})}
          </AppText>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dense: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  columns: {flexDirection: 'row', alignItems: 'center'},
  column: {flex: 1},
});
