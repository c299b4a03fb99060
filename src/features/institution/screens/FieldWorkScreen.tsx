import {useTranslation} from 'react-i18next';
import {useInstitution} from '@core/hooks';
import {Card, SelectField, TextField, useConfirm} from '@shared/components';
import {useFormat} from '@shared/format';
import {readWith, useForm} from '@shared/hooks/useForm';
import {
  institutionSchema,
  type Institution,
} from '@vereda/domain/records/institution';
import {SettingsPage} from '../components/SettingsPage';
import {wholeNumber} from '../services/wholeNumber';

const fieldWorkSchema = institutionSchema.pick({
  shiftCutoff: true,
  scheduledFlexMin: true,
  pingRetentionDays: true,
});

const CUTOFFS = Array.from({length: 12}, (_, hour) => 12 + hour).flatMap(
  hour => [`${hour}:00`, `${hour}:30`],
);
const FLEX_MINUTES = [0, 30, 60, 120, 180, 240, 480];

const including = <Value,>(usual: Value[], current: Value) =>
  usual.includes(current) ? usual : [current, ...usual];

export function FieldWorkScreen() {
  const {t} = useTranslation('institution');
  const format = useFormat();
  const confirm = useConfirm();
  const institution = useInstitution();
  const form = useForm(
    {...institution, pingRetentionDays: String(institution.pingRetentionDays)},
    typed =>
      readWith(fieldWorkSchema, {
        ...typed,
        pingRetentionDays: wholeNumber(
          typed.pingRetentionDays,
          typed.numberFormat,
        ),
      }),
  );
  const {typed, change} = form;
  const max = Number(fieldWorkSchema.shape.pingRetentionDays.maxValue);

  const confirmShorter = ({
    pingRetentionDays: count = Infinity,
  }: Partial<Institution>) =>
    count >= institution.pingRetentionDays ||
    confirm({
      title: t('fieldWork.confirmTitle'),
      message: t('fieldWork.confirmMessage', {count}),
      confirmLabel: t('fieldWork.confirm'),
      danger: true,
    });

  return (
    <SettingsPage
      title={t('links.FieldWork.label')}
      form={form}
      confirm={confirmShorter}>
      <Card gap="lg">
        <SelectField
          label={t('fieldWork.cutoff')}
          help={t('fieldWork.cutoffHelp')}
          options={including(CUTOFFS, institution.shiftCutoff).map(value => ({
            value,
            label: format.clock(value),
          }))}
          value={typed.shiftCutoff}
          onChange={shiftCutoff => change({shiftCutoff})}
        />
        <SelectField
          label={t('fieldWork.flex')}
          help={t('fieldWork.flexHelp')}
          options={including(FLEX_MINUTES, institution.scheduledFlexMin).map(
            minutes => ({
              value: String(minutes),
              label: minutes
                ? t('fieldWork.eitherWay', {duration: format.duration(minutes)})
                : t('fieldWork.noFlex'),
            }),
          )}
          value={String(typed.scheduledFlexMin)}
          onChange={minutes => change({scheduledFlexMin: Number(minutes)})}
        />
        <TextField
          label={t('fieldWork.retention')}
          help={t('fieldWork.retentionHelp')}
          suffix={t('fieldWork.days')}
          inputMode="numeric"
          {...form.text('pingRetentionDays', t('needsWhole', {max}))}
        />
      </Card>
    </SettingsPage>
  );
}
