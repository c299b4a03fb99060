import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useInstitution, useNow, useRecords} from '@core/hooks';
import {
  Card,
  DetailRow,
  SelectField,
  TextField,
  useConfirm,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {useForm} from '@shared/hooks/useForm';
import {formatMoney} from '@vereda/domain/numbers/format';
import {
  NUMBER_FORMATS,
  type Institution,
} from '@vereda/domain/records/institution';
import {timeOf} from '@vereda/domain/time/calendar';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {SettingsPage} from '../components/SettingsPage';
import {readRegion, typeRegion} from '../services/regionForm';
import {zoneOptions} from '../services/zones';

const asOption = (value: string) => ({value, label: value});
const DECIMALS = ['0', '1', '2', '3'].map(asOption);
const FORMATS = NUMBER_FORMATS.map(asOption);

export function RegionScreen() {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const confirm = useConfirm();
  const now = useNow(MINUTE_MS);
  const institution = useInstitution();
  const hasForms = useRecords('formTemplate').length > 0;
  const form = useForm(typeRegion(institution), readRegion);
  const {typed} = form;
  const {t: zoneText} = useTranslation('zones');
  const zones = useMemo(
    () => zoneOptions(typed.timeZone, zoneText),
    [typed.timeZone, zoneText],
  );

  function choice(name: keyof typeof typed, ifMissing: string) {
    const {value, error, onChangeText} = form.text(name, ifMissing);
    return {value, error, onChange: onChangeText};
  }

  const confirmCurrency = ({
    currency = institution.currency,
  }: Partial<Institution>) =>
    currency === institution.currency ||
    (institution.unchosen?.includes('currency') && !hasForms) ||
    confirm({
      title: t('region.confirmTitle', {currency}),
      message: t('region.confirmMessage', {
        from: institution.currency,
        to: currency,
      }),
      confirmLabel: t('region.confirm'),
    });

  return (
    <SettingsPage
      title={t('links.InstitutionRegion.label')}
      form={form}
      confirm={confirmCurrency}>
      <Card gap="lg">
        <TextField
          wraps
          label={t('region.name')}
          maxLength={120}
          {...form.text('name', t('needsName'))}
        />
        <SelectField
          label={t('region.timeZone')}
          help={[
            typed.timeZone &&
              t('region.timeThere', {
                time: format.clock(timeOf(now, typed.timeZone)),
              }),
            t('region.timeZoneHelp'),
          ]
            .filter(Boolean)
            .join('\n')}
          options={zones}
          noMatchesHint={t('region.noSuchZone')}
          {...choice('timeZone', t('region.needsTimeZone'))}
        />
      </Card>
      <Card gap="lg" title={t('region.amounts')}>
        <TextField
          label={t('region.currency')}
          placeholder={t('region.currencyExample')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.text('currency', t('region.needsCurrency'))}
        />
        <SelectField
          label={t('region.decimals')}
          options={DECIMALS}
          {...choice('currencyDecimals', t('region.needsDecimals'))}
        />
        <SelectField
          label={t('region.numberFormat')}
          options={FORMATS}
          {...choice('numberFormat', t('region.needsFormat'))}
        />
        {form.value && (
          <DetailRow
            label={t('region.example')}
            value={formatMoney(1_250_000, form.value)}
          />
        )}
      </Card>
    </SettingsPage>
  );
}
