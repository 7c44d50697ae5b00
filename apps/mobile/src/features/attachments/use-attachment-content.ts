import { useQuery } from '@tanstack/react-query';
import { decodeDrawing, SECOND_MS, type AttachmentFile, type DrawingStroke } from '@wellness/domain';
import { useMemo } from 'react';
import { hasErrorCode } from '../../data/api/api-error';
import { useAccountServices, useServices } from '../../data/services-context';
import type { Bytes } from '../../ports/attachments-ports';
import {
  CorruptAttachmentError,
  readAttachmentBytes,
  type AttachmentDependencies,
  type AttachmentOwner,
} from './attachment-files';

/** Decrypted content stays in memory for this long after its page has been turned. */
const CONTENT_RETENTION_MS = 20 * SECOND_MS;
/** A page can be opened while the other device is still uploading. */
const NOT_UPLOADED_RETRY_MS = 10 * SECOND_MS;

export function useAttachmentDependencies(): AttachmentDependencies {
  const services = useServices();
  const accountServices = useAccountServices();
  return useMemo(() => ({ ...services, ...accountServices }), [services, accountServices]);
}

export function useAttachmentContent<Content>(
  owner: AttachmentOwner,
  attachment: AttachmentFile,
  decode: (bytes: Bytes) => Content,
  isEnabled = true,
) {
  const dependencies = useAttachmentDependencies();
  return useQuery({
    queryKey: ['attachment', attachment.id],
    queryFn: async () => decode(await readAttachmentBytes(dependencies, owner, attachment)),
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: CONTENT_RETENTION_MS,
    refetchInterval: ({ state }) => hasErrorCode(state.error, 'attachment_not_found') && NOT_UPLOADED_RETRY_MS,
  });
}

export function requireDrawing(bytes: Bytes): DrawingStroke[] {
  const strokes = decodeDrawing(bytes);
  if (strokes === null) throw new CorruptAttachmentError('The file is not a drawing');
  return strokes;
}
