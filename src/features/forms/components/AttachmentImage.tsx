import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import {AppText, Icon, Sheet} from '@shared/components';
import {colors, radius, sizes, spacing} from '@shared/constants/theme';
import type {Attachment} from '@vereda/domain/records/application';
import {useAttachmentImage} from '../hooks/useAttachmentImage';
import type {LoadAttachment} from '../services/attachmentLoader';

const THUMBNAIL_HEIGHT = 144;
const ENLARGED_SHARE = 0.65;

interface AttachmentImageProps extends Pick<Attachment, 'id' | 'kind'> {
  label: string;
  load: LoadAttachment;
}

/** A thumbnail that opens large. */
export function AttachmentImage({id, kind, label, load}: AttachmentImageProps) {
  const {t} = useTranslation('forms');
  const {image, retry} = useAttachmentImage({id, kind}, load);
  const [enlarged, setEnlarged] = useState(false);
  const {height} = useWindowDimensions();

  if (image.state !== 'ready') {
    const hasFailed = image.state === 'failed';
    const notice = t(`attachment.${image.state}`);
    return (
      <Pressable
        role="button"
        aria-label={`${label}: ${notice}`}
        disabled={!hasFailed}
        onPress={retry}
        style={({pressed}) => [
          styles.frame,
          styles.notice,
          pressed && styles.pressed,
        ]}>
        {image.state === 'loading' ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={hasFailed ? 'refresh' : 'picture-o'} size={22} />
        )}
        <AppText variant="meta" tone="secondary" align="center">
          {notice}
        </AppText>
      </Pressable>
    );
  }
  const source = {uri: image.uri};
  return (
    <>
      <Pressable
        role="button"
        aria-label={t('attachment.enlarge', {label})}
        onPress={() => setEnlarged(true)}
        style={({pressed}) => [styles.frame, pressed && styles.pressed]}>
        <Image
          aria-hidden
          source={source}
          resizeMethod="resize"
          resizeMode={kind === 'photo' ? 'cover' : 'contain'}
          style={styles.thumbnail}
        />
      </Pressable>
      <Sheet
        visible={enlarged}
        title={label}
        onClose={() => setEnlarged(false)}>
        <Image
          aria-label={label}
          source={source}
          resizeMode="contain"
          style={{height: height * ENLARGED_SHARE}}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    maxWidth: sizes.thumbnail,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.group,
    backgroundColor: colors.card,
  },
  notice: {
    minHeight: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.inputFill,
  },
  pressed: {opacity: 0.7},
  thumbnail: {height: THUMBNAIL_HEIGHT},
});
