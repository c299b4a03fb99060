import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {stockReasonOf} from '@vereda/domain/coreBanking/reasons';
import {figuresOf} from '@vereda/domain/forms/figures';
import type {Application} from '@vereda/domain/records/application';
import {useRecord, useUserNames} from '@core/hooks';
import {AppText, Card, Divider, Icon, Row, Stack} from '@shared/components';
import {colors, radius, sizes, spacing, tones} from '@shared/constants/theme';
import {useFormat} from '@shared/format';
import {useOutcome} from '../hooks/useOutcome';
import type {Standing} from '../hooks/useStanding';
import {Facts} from './Facts';
import {NextSteps} from './NextSteps';

interface DecisionCardProps {
  application: Application;
  standing: Standing;
  isOwn: boolean;
}

export function DecisionCard({
  application,
  standing,
  isOwn,
}: DecisionCardProps) {
  const {t} = useTranslation('applications');
  const format = useFormat();
  const {tone, icon, title, message} = useOutcome(application, standing, isOwn);
  const template = useRecord('formTemplate', application.templateId);
  const nameOf = useUserNames();
  const {answers, decisionReasons, coreRef, submittedAt} = application;
  const {amount, term} = figuresOf(template ?? {sections: []}, answers);

  function reasonText(reason: string) {
    const stock = stockReasonOf(reason);
    return stock ? t(`reasons.${stock}`) : reason;
  }

  return (
    <Card gap="lg">
      <Stack
        role="status"
        aria-label={t('filters.status')}
        aria-live="polite"
        gap="sm"
        style={[styles.outcome, {backgroundColor: tones[tone].tint}]}>
        <Row gap="md">
          <View style={[styles.seal, {backgroundColor: tones[tone].text}]}>
            <Icon name={icon} size={18} color={colors.onPrimary} />
          </View>
          <AppText role="heading" variant="figure" tone={tone}>
            {title}
          </AppText>
        </Row>
        <AppText tone={tone}>{message}</AppText>
      </Stack>

      {decisionReasons.length > 0 && (
        <>
          <Stack gap="xs">
            <AppText variant="meta" tone="secondary">
              {t('detail.reasons', {count: decisionReasons.length})}
            </AppText>
            {decisionReasons.map((reason, position) => (
              <Row key={position} align="flex-start">
                {decisionReasons.length > 1 && <AppText aria-hidden>•</AppText>}
                <Stack fill>
                  <AppText variant="strong">{reasonText(reason)}</AppText>
                </Stack>
              </Row>
            ))}
          </Stack>
          <Divider />
        </>
      )}
      <Facts
        facts={[
          [t('detail.amount'), amount && format.money(amount)],
          [
            t('detail.term'),
            term ? t('detail.months', {count: term}) : undefined,
          ],
          [t('detail.coreRef'), coreRef],
          [t('detail.date'), submittedAt && format.day(submittedAt)],
          [t('roles.agent'), isOwn ? undefined : nameOf(application.agentId)],
        ]}
      />
      <NextSteps application={application} standing={standing} isOwn={isOwn} />
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: {
    margin: -spacing.lg,
    marginBottom: 0,
    padding: spacing.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  seal: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tile,
    height: sizes.tile,
    borderRadius: radius.pill,
  },
});
