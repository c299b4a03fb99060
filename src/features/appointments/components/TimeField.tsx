import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, PickerField, Sheet} from '@shared/components';
import {useFormat} from '@shared/format';
import {ChoiceGrid} from './ChoiceGrid';

const twoDigits = (count: number, step: number) =>
  Array.from({length: count}, (_, index) =>
    String(index * step).padStart(2, '0'),
  );
const HOURS = twoDigits(24, 1);
const MINUTES = twoDigits(12, 5);

interface TimeFieldProps {
  /** HH:mm. */
  value: string;
  onChange: (time: string) => void;
}

export function TimeField({value, onChange}: TimeFieldProps) {
  const {t} = useTranslation('appointments');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [hour, minute] = value.split(':');
  const close = () => setIsOpen(false);
  return (
    <>
      <PickerField
        label={t('form.time')}
        text={format.clock(value)}
        icon="clock-o"
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={`${t('form.time')} · ${format.clock(value)}`}
        onClose={close}
        footer={<Button label={t('actions.done')} onPress={close} />}>
        <ChoiceGrid
          label={t('form.hour')}
          columns={6}
          choices={HOURS}
          textOf={each => format.clock(`${each}:00`).replace(':00', '')}
          value={hour}
          onChange={picked => onChange(`${picked}:${minute}`)}
        />
        <ChoiceGrid
          label={t('form.minutes')}
          columns={6}
          choices={MINUTES}
          textOf={each => `:${each}`}
          value={minute}
          onChange={picked => onChange(`${hour}:${picked}`)}
        />
      </Sheet>
    </>
  );
}
