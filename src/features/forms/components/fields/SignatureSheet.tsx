import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDevice} from '@core/device/context';
import type {SignaturePadHandle} from '@core/device/views';
import {Button, Field, Row, Sheet} from '@shared/components';
import {colors, radius} from '@shared/constants/theme';
import {MAX_ATTACHMENT_BYTES} from '@vereda/domain/records/application';

interface SignatureSheetProps {
  title: string;
  onSave: (png: Uint8Array) => Promise<void>;
  onClose: () => void;
}

export function SignatureSheet({title, onSave, onClose}: SignatureSheetProps) {
  const {t} = useTranslation('forms');
  const {views, ciphers} = useDevice();
  const pad = useRef<SignaturePadHandle>(null);
  const [drawn, setDrawn] = useState(false);
  const [failure, setFailure] = useState<'empty' | 'tooLarge' | 'notSaved'>();

  function clear() {
    pad.current?.clear();
    setDrawn(false);
  }

  async function save() {
    const png = ciphers.toBytes((await pad.current?.read()) ?? '', 'base64');
    if (png.length === 0 || png.length > MAX_ATTACHMENT_BYTES) {
      setFailure(png.length === 0 ? 'empty' : 'tooLarge');
      return;
    }
    await onSave(png);
    onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      dirty={drawn}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button
            variant="secondary"
            label={t('actions.clear')}
            onPress={clear}
          />
          <Button
            fill
            label={t('signature.save')}
            onPress={() => save().catch(() => setFailure('notSaved'))}
          />
        </Row>
      }>
      <Field
        label={t('signature.hint')}
        error={failure && t(`signature.${failure}`)}>
        <View style={styles.pad}>
          <views.SignaturePad
            ref={pad}
            label={t('signature.pad')}
            inkColor={colors.text}
            onStroke={() => {
              setDrawn(true);
              setFailure(undefined);
            }}
          />
        </View>
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 220,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.group,
    backgroundColor: colors.card,
  },
});
