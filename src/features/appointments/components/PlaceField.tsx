import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Point} from '@vereda/domain/records/values';
import {formatPoint} from '@vereda/domain/text/coordinates';
import {useDevice, useRecords} from '@core/hooks';
import {OpenSettingsButton, PointSheet, useLocate} from '@features/forms';
import {usePosition} from '@features/visits';
import {Button, Field, Row} from '@shared/components';
import {PlaceMap} from './PlaceMap';

interface PlaceFieldProps {
  value: Point | undefined;
  onChange: (point: Point) => void;
  /** The applicant's own, if they have one. */
  saved?: Point;
  error?: string;
}

export function PlaceField({value, onChange, saved, error}: PlaceFieldProps) {
  const {t} = useTranslation(['appointments', 'forms']);
  const {views} = useDevice();
  const position = usePosition();
  const anyVisit = useRecords('appointment').slice(-1)[0];
  const [isPlacing, setIsPlacing] = useState(false);
  const {locate, place, failure, accuracy} = useLocate(onChange);
  const coordinates = value && formatPoint(value);

  return (
    <>
      <Field
        label={t('place.label')}
        help={[coordinates, accuracy].filter(Boolean).join(' · ')}
        error={failure ? t(`forms:geo.${failure}`) : error}>
        {value && <PlaceMap point={value} />}
      </Field>
      <Row wrap>
        <Button
          compact
          fill
          variant="secondary"
          icon={views.Map ? 'map-marker' : 'keyboard-o'}
          label={t(views.Map ? 'place.pick' : 'place.type')}
          onPress={() => setIsPlacing(true)}
        />
        <Button
          compact
          fill
          variant="secondary"
          icon="crosshairs"
          label={t('forms:geo.locate')}
          onPress={locate}
        />
        {saved && formatPoint(saved) !== coordinates && (
          <Button
            compact
            fill
            variant="secondary"
            icon="home"
            label={t('place.saved')}
            onPress={() => place(saved)}
          />
        )}
      </Row>
      {failure === 'blocked' && <OpenSettingsButton />}
      {isPlacing && (
        <PointSheet
          title={t('place.title')}
          initial={value}
          near={position ?? anyVisit}
          onSave={place}
          onClose={() => setIsPlacing(false)}
        />
      )}
    </>
  );
}
