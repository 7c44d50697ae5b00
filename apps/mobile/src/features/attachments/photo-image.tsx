import type { PhotoAttachment } from '@wellness/domain';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getAttachmentFailure } from './attachment-failure';
import type { AttachmentOwner } from './attachment-files';
import { AttachmentPlaceholder } from './attachment-placeholder';
import { encodePhotoUrl } from './photo-url';
import { useAttachmentContent } from './use-attachment-content';

interface PhotoImageProps {
  owner: AttachmentOwner;
  photo: PhotoAttachment;
  contentFit?: 'cover' | 'contain';
  isCompact?: boolean;
}

/** Fills its parent, which supplies the accessible name. Mounting it again retries a failed load. */
export function PhotoImage({ owner, photo, contentFit = 'cover', isCompact }: PhotoImageProps) {
  const { data: uri, error } = useAttachmentContent(owner, photo, encodePhotoUrl);
  const [isUndecodable, setIsUndecodable] = useState(false);

  if (isUndecodable) return <AttachmentPlaceholder failure="corrupt" isCompact={isCompact} />;
  if (uri === undefined) {
    return <AttachmentPlaceholder failure={error && getAttachmentFailure(error)} isCompact={isCompact} />;
  }
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      // The disk cache would hold the photo unencrypted.
      cachePolicy="none"
      contentFit={contentFit}
      onError={() => setIsUndecodable(true)}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, pointerEvents: 'none' },
});
