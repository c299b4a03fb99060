import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceRow,
  Field,
  SegmentedControl,
  Stack,
} from '@shared/components';
import {
  EXPORT_KINDS,
  METRIC_ROWS,
  type ExportOrder,
} from '@vereda/domain/integrations/exports';

type Contents = Pick<ExportOrder, 'kind' | 'by'>;

interface ExportContentsProps {
  value: Contents;
  onChange: (change: Partial<Contents>) => void;
}

export function ExportContents({value, onChange}: ExportContentsProps) {
  const {t} = useTranslation('integrations');
  return (
    <Card>
      <Field label={t('exports.kind')}>
        <Stack gap="none" role="radiogroup" aria-label={t('exports.kind')}>
          {EXPORT_KINDS.map(kind => (
            <ChoiceRow
              key={kind}
              label={t(`exports.kinds.${kind}.label`)}
              description={t(`exports.kinds.${kind}.help`)}
              selected={kind === value.kind}
              onPress={() => onChange({kind})}
            />
          ))}
        </Stack>
      </Field>
      {value.kind === 'metrics' && (
        <Field label={t('exports.by')}>
          <SegmentedControl
            label={t('exports.by')}
            options={METRIC_ROWS.map(by => ({
              value: by,
              label: t(`exports.rows.${by}`),
            }))}
            value={value.by}
            onChange={by => onChange({by})}
          />
        </Field>
      )}
    </Card>
  );
}
