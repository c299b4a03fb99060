import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {figuresOf} from '@vereda/domain/forms/figures';
import {estimateLoan} from '@vereda/domain/loans/estimate';
import type {Application} from '@vereda/domain/records/application';
import {useInstitution, useRecord} from '@core/hooks';
import {AppText, Card, Divider, Pill, Stack} from '@shared/components';
import {useFormat} from '@shared/format';
import {useRateText} from '../hooks/useRateText';
import {Facts} from './Facts';

export function LoanEstimate({application}: {application: Application}) {
  const {t} = useTranslation('applications');
  const format = useFormat();
  const rateText = useRateText();
  const decimals = useInstitution().currencyDecimals;
  const product = useRecord('product', application.productId);
  const template = useRecord('formTemplate', application.templateId);
  const {amount, term} = figuresOf(
    template ?? {sections: []},
    application.answers,
  );
  const rate = product?.type === 'loan' ? product.rate : undefined;
  const estimate = useMemo(
    () =>
      amount && term && rate
        ? estimateLoan({amount, termMonths: term, rate, decimals})
        : undefined,
    [amount, term, rate, decimals],
  );
  if (!estimate || !rate) {
    return null;
  }

  const {instalment, lastInstalment, totalInterest, totalRepaid} = estimate;
  return (
    <Card
      title={t('estimate.title')}
      right={<Pill tone="info" icon="calculator" label={t('estimate.mark')} />}>
      <Stack gap="none">
        <AppText variant="display" tabular maxFontSizeMultiplier={1.15}>
          {format.money(instalment)}
        </AppText>
        <AppText tone="secondary">
          {t('estimate.term', {count: term})}
          {lastInstalment !== instalment &&
            t('estimate.last', {amount: format.money(lastInstalment)})}
        </AppText>
      </Stack>
      <Divider />
      <Facts
        facts={[
          [t('estimate.interest'), format.money(totalInterest)],
          [t('estimate.total'), format.money(totalRepaid)],
        ]}
      />
      <AppText variant="meta" tone="secondary">
        {t('estimate.note', {rate: rateText(rate)})}
      </AppText>
    </Card>
  );
}
