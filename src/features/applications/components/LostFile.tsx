import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Attachment} from '@vereda/domain/records/application';
import {useWorkspace} from '@core/hooks';
import {SignatureSheet, useCamera} from '@features/forms';
import {Banner, useToast} from '@shared/components';
import {replaceFile} from '../services/files';

/** Asks again for a photo or signature that was lost between Submit and its upload. */
export function LostFile({file, label}: {file: Attachment; label: string}) {
  const {t} = useTranslation(['applications', 'forms']);
  const workspace = useWorkspace();
  const toast = useToast();
  const [isSigning, setIsSigning] = useState(false);
  const {take, failure} = useCamera(replace);

  async function replace(bytes: Uint8Array) {
    await replaceFile(workspace, file, bytes);
    toast(t('files.retaken'));
  }

  return (
    <>
      <Banner
        tone="error"
        title={t('files.lost', {label})}
        message={failure ? t(`forms:photo.${failure}`) : t('files.lostHint')}
        action={{
          label: t(`files.retake.${file.kind}`),
          onPress: file.kind === 'photo' ? take : () => setIsSigning(true),
        }}
      />
      {isSigning && (
        <SignatureSheet
          title={label}
          onSave={replace}
          onClose={() => setIsSigning(false)}
        />
      )}
    </>
  );
}
