import {useTranslation} from 'react-i18next';
import {useInstitution, useNow} from '@core/hooks';
import {
  Card,
  DetailRow,
  SelectField,
  TextField,
  useConfirm,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {formatMoney} from '@vereda/domain/numbers/format';
import {
  NUMBER_FORMATS,
  institutionSchema,
  type Institution,
} from '@vereda/domain/records/institution';
import {timeOf, timeZones} from '@vereda/domain/time/calendar';
import {MINUTE_MS} from '@vereda/domain/time/units';
import {SettingsPage} from '../components/SettingsPage';
import {readWith, useForm} from '@shared/hooks/useForm';
import {zoneOption} from '../services/zones';

const regionSchema = institutionSchema.pick({
  name: true,
  timeZone: true,
  currency: true,
  currencyDecimals: true,
  numberFormat: true,
});

const asOption = <Value extends string>(value: Value) => ({
  value,
  label: value,
});
const DECIMALS = ['0', '1', '2', '3'].map(asOption);
const FORMATS = NUMBER_FORMATS.map(asOption);
/** Places, without the database's old aliases such as "US/Central". */
const PLACE =
  /^(UTC$|(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/)/;

export function RegionScreen() {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const confirm = useConfirm();
  const now = useNow(MINUTE_MS);
  const institution = useInstitution();
  const form = useForm(
    {...institution, currencyDecimals: String(institution.currencyDecimals)},
    typed =>
      readWith(regionSchema, {
        ...typed,
        currency: typed.currency.trim().toUpperCase(),
        currencyDecimals: Number(typed.currencyDecimals),
      }),
  );
  const {typed, change} = form;
  const zones = timeZones().filter(
    zone => PLACE.test(zone) || zone === typed.timeZone,
  );

  const confirmCurrency = ({
    currency = institution.currency,
  }: Partial<Institution>) =>
    currency === institution.currency ||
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
          label={t('region.name')}
          maxLength={120}
          {...form.text('name', t('needsName'))}
        />
        <SelectField
          label={t('region.timeZone')}
          help={t('region.timeZoneHelp', {
            time: format.clock(timeOf(now, typed.timeZone)),
          })}
          options={zones.map(zoneOption)}
          value={typed.timeZone}
          onChange={timeZone => change({timeZone})}
        />
      </Card>
      <Card gap="lg" title={t('region.amounts')}>
        <TextField
          label={t('region.currency')}
          autoCapitalize="characters"
          autoCorrect={false}
          {...form.text('currency', t('region.needsCurrency'))}
        />
        <SelectField
          label={t('region.decimals')}
          options={DECIMALS}
          value={typed.currencyDecimals}
          onChange={currencyDecimals => change({currencyDecimals})}
        />
        <SelectField
          label={t('region.numberFormat')}
          options={FORMATS}
          value={typed.numberFormat}
          onChange={numberFormat => change({numberFormat})}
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
