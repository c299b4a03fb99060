import {useEffect, useEffectEvent, useState} from 'react';
import {useDevice} from '@core/device/context';
import type {Attachment} from '@vereda/domain/records/application';
import type {LoadAttachment} from '../services/attachmentLoader';

type Image =
  {state: 'ready'; uri: string} | {state: 'loading' | 'lost' | 'failed'};

const MEDIA_TYPES = {photo: 'image/jpeg', signature: 'image/png'};

/** Gives the picture as a data URI, so that no file or cache holds it in the clear. */
export function useAttachmentImage(
  {id, kind}: Pick<Attachment, 'id' | 'kind'>,
  load: LoadAttachment,
) {
  const {ciphers} = useDevice();
  const [image, setImage] = useState<Image>({state: 'loading'});
  const [tries, setTries] = useState(0);

  const read = useEffectEvent(async (): Promise<Image> => {
    try {
      const bytes = await load(id);
      return bytes
        ? {
            state: 'ready',
            uri: `data:${MEDIA_TYPES[kind]};base64,${ciphers.toText(bytes, 'base64')}`,
          }
        : {state: 'lost'};
    } catch {
      return {state: 'failed'};
    }
  });

  useEffect(() => {
    let isCurrent = true;
    setImage({state: 'loading'});
    void read().then(result => isCurrent && setImage(result));
    return () => {
      isCurrent = false;
    };
  }, [id, tries]);

  return {image, retry: () => setTries(tries + 1)};
}
