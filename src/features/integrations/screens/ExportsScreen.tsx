import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToday} from '@features/visits';
import {
  Banner,
  Button,
  Card,
  Field,
  FieldError,
  Page,
  SegmentedControl,
  SelectField,
} from '@shared/components';
import {useFormat} from '@shared/format';
import {
  EXPORT_FORMATS,
  type ExportOrder,
} from '@vereda/domain/integrations/exports';
import {DaysFields} from '../components/DaysFields';
import {ExportContents} from '../components/ExportContents';
import {useDownload} from '../hooks/useDownload';
import {daysOf, problemsOf, RANGES, type Range} from '../services/exportDays';

type Choices = Omit<ExportOrder, 'language'> & {range: Range};

export function ExportsScreen() {
  const {t} = useTranslation('integrations');
  const {day} = useFormat();
  const today = useToday();
  const download = useDownload();
  const [wasTried, setWasTried] = useState(false);
  const [{range, ...order}, setChoices] = useState<Choices>({
    kind: 'applications',
    by: 'agent',
    format: 'xlsx',
    range: 'thisMonth',
    ...daysOf('thisMonth', today),
  });
  const hasBadDays = Object.values(problemsOf(order)).some(Boolean);

  function choose(change: Partial<Choices>) {
    download.forgetProblem();
    setChoices(held => ({...held, ...change}));
  }

  async function submit() {
    setWasTried(true);
    if (!hasBadDays) {
      await download.start(order);
    }
  }

  return (
    <Page
      title={t('exports.title')}
      footer={
        <>
          <FieldError
            error={
              wasTried && hasBadDays ? t('exports.checkDays') : download.problem
            }
          />
          <Button
            icon="download"
            label={t('exports.download')}
            onPress={submit}
          />
        </>
      }>
      <ExportContents value={order} onChange={choose} />
      <Card gap="lg">
        <SelectField
          label={t('exports.range')}
          help={
            range === 'custom'
              ? undefined
              : `${day(order.from)} – ${day(order.to)}`
          }
          options={RANGES.map(value => ({
            value,
            label: t(`exports.ranges.${value}`),
          }))}
          value={range}
          onChange={chosen =>
            choose({
              range: chosen,
              ...(chosen !== 'custom' && daysOf(chosen, today)),
            })
          }
        />
        {range === 'custom' && (
          <DaysFields value={order} onChange={choose} showErrors={wasTried} />
        )}
        <Field
          label={t('exports.format')}
          help={t(`exports.formats.${order.format}.help`)}>
          <SegmentedControl
            label={t('exports.format')}
            options={EXPORT_FORMATS.map(value => ({
              value,
              label: t(`exports.formats.${value}.label`),
            }))}
            value={order.format}
            onChange={format => choose({format})}
          />
        </Field>
      </Card>
      <Banner icon="shield" message={t('exports.privacy')} />
    </Page>
  );
}
