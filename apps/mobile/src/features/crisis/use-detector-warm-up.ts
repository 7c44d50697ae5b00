import { detectCrisis } from '@wellness/domain';
import { useEffect } from 'react';

/** The first call of detectCrisis compiles the lexicons, which would otherwise delay the first save or message. */
export function useDetectorWarmUp(): void {
  useEffect(() => {
    const callbackId = requestIdleCallback(() => detectCrisis('', { isExamSeason: false }));
    return () => cancelIdleCallback(callbackId);
  }, []);
}
