import {useImperativeHandle} from 'react';
import {DeviceContext} from '@core/device/context';
import {FormPage, useFormStore} from '@features/forms';
import {NEW_INSTITUTION} from '@vereda/domain/records/institution';
import {renderWithUi} from '../shared/renderWithUi';

const COLOMBIA = {
  ...NEW_INSTITUTION,
  currency: 'COP',
  numberFormat: '1.234,56',
} as const;

export function renderForm(template, initial = {}) {
  const files = new Map();
  const attachments = {
    save: jest.fn(async (kind, bytes) => {
      const id = `${kind}-${attachments.save.mock.calls.length}`;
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

  const device = {
    camera: {takePhoto},
    location,
    views: {SignaturePad},
    ciphers: {
      toBytes: Buffer.from,
      toText: (bytes, encoding) => Buffer.from(bytes).toString(encoding),
    },
  };
  renderWithUi(
    <DeviceContext value={device}>
      <Screen />
    </DeviceContext>,
    {institution: COLOMBIA},
  );
  const saved = () => onCheckpoint.mock.lastCall[0];
  return {files, attachments, takePhoto, readPad, location, onSubmit, saved};
}
