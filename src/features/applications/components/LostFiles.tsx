import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWorkspace} from '@core/hooks';
import {OpenSettingsButton, SignatureSheet, useCamera} from '@features/forms';
import {
  Banner,
  Card,
  FieldError,
  SettingsRow,
  useToast,
} from '@shared/components';
import {replaceFile, type LabelledFile} from '../services/files';

/** Asks again for the photos and signatures that were lost between Submit and their upload. */
export function LostFiles({lost}: {lost: LabelledFile[]}) {
  const {t} = useTranslation('applications');
  const count = lost.length;
  return (
    <Card gap="xs">
      <Banner
        tone="error"
        title={t('files.lost', {count})}
        message={t('files.lostHint', {count})}
      />
      {lost.map(each => (
        <RetakeRow key={each.file.id} {...each} />
      ))}
    </Card>
  );
}

function RetakeRow({file, label}: LabelledFile) {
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
      <SettingsRow
        icon={file.kind === 'photo' ? 'camera' : 'pencil'}
        label={label}
        help={t(`files.retake.${file.kind}`)}
        onPress={file.kind === 'photo' ? take : () => setIsSigning(true)}
      />
      <FieldError error={failure && t(`forms:photo.${failure}`)} />
      {failure === 'denied' && <OpenSettingsButton />}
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
