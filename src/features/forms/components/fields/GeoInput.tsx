import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, Field, IconTile, Row, Stack} from '@shared/components';
import {formatPoint} from '@vereda/domain/text/coordinates';
import {useField, type FieldInputProps} from '../../hooks/useField';
import {useLocate} from '../../hooks/useLocate';
import {PointSheet} from '../PointSheet';
import {CaptureActions} from './CaptureActions';
import {CaptureButton} from './CaptureButton';
import {OpenSettingsButton} from './OpenSettingsButton';

export function GeoInput({form, field}: FieldInputProps) {
  const {t} = useTranslation('forms');
  const {answer, frame} = useField({form, field});
  const [placing, setPlacing] = useState(false);
  const {locate, place, failure, accuracy} = useLocate(found =>
    form.choose(field, found),
  );
  const point =
    typeof answer === 'object' && 'lat' in answer ? answer : undefined;
  const error = failure ? t(`geo.${failure}`) : frame.error;

  return (
    <Stack gap="xs">
      <Field {...frame} error={error}>
        {point ? (
          <>
            <Row gap="md">
              <IconTile icon="map-marker" tone="success" />
              <Stack gap="none" fill>
                <AppText variant="strong" tabular>
                  {formatPoint(point)}
                </AppText>
                {accuracy ? (
                  <AppText variant="meta" tone="secondary">
                    {accuracy}
                  </AppText>
                ) : null}
              </Stack>
            </Row>
            <CaptureActions
              form={form}
              field={field}
              again={{
                icon: 'crosshairs',
                label: t('geo.again'),
                onPress: locate,
              }}
            />
          </>
        ) : (
          <CaptureButton
            icon="crosshairs"
            label={t('geo.locate')}
            fieldLabel={field.label}
            invalid={Boolean(error)}
            onPress={locate}
          />
        )}
      </Field>
      {failure === 'blocked' && <OpenSettingsButton />}
      {(!point || failure) && (
        <Button
          variant="quiet"
          compact
          label={t('geo.byHand')}
          onPress={() => setPlacing(true)}
        />
      )}
      {placing && (
        <PointSheet
          title={field.label}
          initial={point}
          onSave={place}
          onClose={() => setPlacing(false)}
        />
      )}
    </Stack>
  );
}
