import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useWorkspace} from '@core/hooks';
import {AttachmentImage} from '@features/forms';
import {AppText, Button, Card, Pill, Row, Stack} from '@shared/components';
import type {LabelledFile} from '../services/files';

interface AttachmentsCardProps {
  listed: LabelledFile[];
  isOwn: boolean;
}

/** Files that only the server holds wait to be asked for: fetching costs data, and is audited. */
export function AttachmentsCard({listed, isOwn}: AttachmentsCardProps) {
  const {t} = useTranslation('applications');
  const {attachments, files} = useWorkspace();
  const [isShown, setIsShown] = useState(() =>
    listed.every(({file}) => !file.remoteKey || files.has(file.id)),
  );
  if (listed.length === 0) {
    return null;
  }

  return (
    <Card title={t('files.title')}>
      {isShown ? (
        <Row wrap gap="md" align="flex-start" justify="space-between">
          {listed.map(({file, label}) => (
            <Stack key={file.id} gap="xs" style={styles.cell}>
              {file.remoteKey || isOwn ? (
                <AttachmentImage
                  id={file.id}
                  kind={file.kind}
                  label={label}
                  load={() => attachments.read(file)}
                />
              ) : (
                <Row>
                  <Pill icon="clock-o" label={t('files.onItsWay')} />
                </Row>
              )}
              <AppText variant="meta" tone="secondary">
                {label}
              </AppText>
            </Stack>
          ))}
        </Row>
      ) : (
        <Button
          variant="secondary"
          icon="picture-o"
          label={t('files.show', {count: listed.length})}
          onPress={() => setIsShown(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({cell: {width: '47.5%'}});
