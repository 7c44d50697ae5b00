import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../data/services-context';
import { useOnForeground } from '../../data/use-on-foreground';

/** While isDenied is true, voice clips and dictation are hidden. Call refresh after a refused permission prompt. */
export function useMicrophoneDenial() {
  const { voiceRecorder } = useServices();
  const { data: isDenied = false, refetch } = useQuery({
    queryKey: ['microphone-denial'],
    queryFn: () => voiceRecorder.isMicrophoneDenied(),
  });
  const refresh = () => void refetch();
  useOnForeground(refresh);
  return { isDenied, refresh };
}
