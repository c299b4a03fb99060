import {render} from '@testing-library/react-native';
import {useImperativeHandle} from 'react';
import {I18nextProvider} from 'react-i18next';
import {TextInput} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {DeviceContext} from '@core/device/context';
import {FormPage, useFormStore} from '@features/forms';
import {UiProvider} from '@shared/components';
import {FormatProvider} from '@shared/format';
import {createI18n} from '@shared/i18n';

export const COLOMBIA = {
  currency: 'COP',
  currencyDecimals: 2,
  numberFormat: '1.234,56',
  timeZone: 'America/Bogota',
} as const;

export const renderInApp = (element, device?) =>
  render(
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <I18nextProvider i18n={createI18n('en')}>
          <FormatProvider institution={COLOMBIA}>
            <UiProvider sheetTextInput={TextInput}>{element}</UiProvider>
          </FormatProvider>
        </I18nextProvider>
      </DeviceContext>
    </GestureHandlerRootView>,
  );

export function renderForm(template, initial = {}) {
  const files = new Map();
  const attachments = {
    save: jest.fn(async (kind, bytes) => {
      const id = `${kind}-${files.size + 1}`;
      files.set(id, bytes);
      return id;
    }),
    load: async id => files.get(id),
  };
  const takePhoto = jest
    .fn()
    .mockResolvedValue({kind: 'taken', jpeg: new Uint8Array(9)});
  const readPad = jest.fn();
  const location = {requestPermission: jest.fn(), currentFix: jest.fn()};
  const onCheckpoint = jest.fn();
  const onSubmit = jest.fn();

  function SignaturePad({ref}) {
    useImperativeHandle(ref, () => ({read: readPad, clear() {}}));
    return null;
  }
  function Screen() {
    const form = useFormStore({
      template,
      institution: COLOMBIA,
      today: '2027-03-10',
      initial,
      attachments,
      onCheckpoint,
    });
    return <FormPage form={form} onSubmit={onSubmit} />;
  }

  renderInApp(<Screen />, {
    camera: {takePhoto},
    location,
    views: {SignaturePad},
    ciphers: {
      toBytes: Buffer.from,
      toText: (bytes, encoding) => Buffer.from(bytes).toString(encoding),
    },
  });
  const saved = () => onCheckpoint.mock.lastCall[0];
  return {attachments, takePhoto, readPad, location, onSubmit, saved};
}
