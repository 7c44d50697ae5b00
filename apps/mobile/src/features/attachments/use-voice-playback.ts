import type { VoiceAttachment } from '@wellness/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../data/services-context';
import type { Bytes, VoicePlayback, VoicePlaybackStatus } from '../../ports/attachments-ports';
import { useIsScreenVisible } from '../../ui/screen-visibility';
import { getAttachmentFailure, type AttachmentFailure } from './attachment-failure';
import type { AttachmentOwner } from './attachment-files';
import { useAttachmentContent } from './use-attachment-content';

const INITIAL_STATUS: VoicePlaybackStatus = { state: 'paused', positionMs: 0 };

/** Reads or downloads clip on the first play. */
export function useVoicePlayback(owner: AttachmentOwner, clip: VoiceAttachment) {
  const { voicePlayer } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [isRequested, setIsRequested] = useState(false);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const playbackRef = useRef<VoicePlayback | null>(null);
  const content = useAttachmentContent(owner, clip, (bytes: Bytes) => bytes, isRequested);
  const bytes = isRequested ? content.data : undefined;
  // A clip must not start by itself, minutes later, when an automatic retry succeeds.
  if (isRequested && content.isError && !content.isFetching) setIsRequested(false);

  const startPlayback = useEffectEvent((playback: VoicePlayback) => {
    playbackRef.current = playback;
    if (status.positionMs > 0) playback.seekTo(status.positionMs);
    if (isScreenVisible) playback.play();
  });

  useEffect(() => {
    if (bytes === undefined) return undefined;
    let isMounted = true;

    function handleStatus(nextStatus: VoicePlaybackStatus): void {
      if (nextStatus.state !== 'ended') return setStatus(nextStatus);
      playbackRef.current?.pause();
      playbackRef.current?.seekTo(0);
      setStatus(INITIAL_STATUS);
    }

    voicePlayer.loadClip(bytes, handleStatus).then(
      (playback) => (isMounted ? startPlayback(playback) : playback.release()),
      () => setStatus({ state: 'failed', positionMs: 0 }),
    );
    return () => {
      isMounted = false;
      playbackRef.current?.release();
      playbackRef.current = null;
    };
  }, [bytes, voicePlayer]);

  useEffect(() => {
    if (!isScreenVisible) playbackRef.current?.pause();
  }, [isScreenVisible]);

  const playbackFailure: AttachmentFailure | null = status.state === 'failed' ? 'unknown' : null;

  return {
    isPlaying: status.state === 'playing',
    isLoading: content.isFetching,
    positionMs: status.positionMs,
    failure: content.error ? getAttachmentFailure(content.error) : playbackFailure,

    togglePlayback(): void {
      setIsRequested(true);
      if (status.state === 'playing') playbackRef.current?.pause();
      else playbackRef.current?.play();
    },

    seekTo(requestedMs: number): void {
      const positionMs = Math.min(clip.durationMs, Math.max(0, requestedMs));
      playbackRef.current?.seekTo(positionMs);
      setStatus((current) => ({ ...current, positionMs }));
    },
  };
}
