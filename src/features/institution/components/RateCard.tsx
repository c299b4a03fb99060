import {useTranslation} from 'react-i18next';
import {useInstitution} from '@core/hooks';
import {
  Banner,
  Card,
  Field,
  SegmentedControl,
  TextField,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {estimateLoan} from '@vereda/domain/loans/estimate';
import type {Product} from '@vereda/domain/records/product';
import type {Form} from '@shared/hooks/useForm';
import {MAX_ANNUAL_PERCENT, type TypedTerms} from '../services/termsForm';

const METHODS = ['declining', 'flat'] as const;
const EXAMPLE_MONTHS = 12;

export function RateCard({form}: {form: Form<TypedTerms, Product>}) {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const {currencyDecimals: decimals} = useInstitution();
  const amount = decimals === 0 ? '1000000' : '1000';
  const rate = form.value?.rate;
  const example =
    rate && estimateLoan({amount, termMonths: EXAMPLE_MONTHS, rate, decimals});

  return (
    <Card gap="lg" title={t('terms.interest')}>
      <TextField
        label={t('terms.rate')}
        help={t('terms.rateHelp')}
        optional
        suffix="%"
        inputMode="decimal"
        {...form.text(
          'rate',
          t('terms.needsRate', {
            max: MAX_ANNUAL_PERCENT,
            example: format.number(28.5),
          }),
        )}
      />
      <Field label={t('terms.method')}>
        <SegmentedControl
          label={t('terms.method')}
          options={METHODS.map(value => ({
            value,
            label: t(`terms.methods.${value}`),
          }))}
          value={form.typed.method}
          onChange={method => form.change({method})}
        />
      </Field>
      {example && (
        <Banner
          icon="calculator"
          message={t('terms.example', {
            amount: format.money(amount),
            months: EXAMPLE_MONTHS,
            instalment: format.money(example.instalment),
            interest: format.money(example.totalInterest),
          })}
        />
      )}
    </Card>
  );
}
