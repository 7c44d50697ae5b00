import { DotLottieReact, type DotLottie } from '@lottiefiles/dotlottie-react';
import type { ProgressAnimationProps } from '@wellness/mobile/src/ports/exercises-ports';
import { useEffect, useState } from 'react';

/** The web view of lottie-react-native ignores progress, so this sets the frames of the player beneath it. */
export function BrowserProgressAnimation({ source, progress }: ProgressAnimationProps) {
  const [player, setPlayer] = useState<DotLottie | null>(null);

  useEffect(() => {
    let requestId = requestAnimationFrame(function drawFrame() {
      if (player?.isLoaded) player.setFrame(progress.get() * (player.totalFrames - 1));
      requestId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(requestId);
  }, [player, progress]);

  return <DotLottieReact data={JSON.stringify(source)} dotLottieRefCallback={setPlayer} style={{ flex: 1 }} />;
}
