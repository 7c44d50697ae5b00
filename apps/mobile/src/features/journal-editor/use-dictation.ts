import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../data/services-context';
import { useLanguage } from '../../data/values/use-locale';
import type { DictationOutcome } from '../../ports/journal-editor-ports';
import { useMicrophoneDenial } from '../attachments/use-microphone-denial';
import { useStopWhenHidden } from './use-stop-when-hidden';

export type DictationProblem = Exclude<DictationOutcome, 'finished'>;

/** onText receives each finished phrase. It is the function that was current when dictation started. */
export function useDictation({ onText }: { onText: (text: string) => void }) {
  const { dictation } = useServices();
  const [language] = useLanguage();
  const microphoneDenial = useMicrophoneDenial();
  const [isListening, setIsListening] = useState(false);
  const [partialText, setPartialText] = useState('');
  const [problem, setProblem] = useState<DictationProblem | null>(null);
  const activeRun = useRef<{ controller: AbortController; completion: Promise<void> } | null>(null);

  async function runDictation(signal: AbortSignal): Promise<void> {
    let unfinishedText = '';

    function onPartialText(text: string): void {
      unfinishedText = text;
      setPartialText(text);
    }

    function onFinalText(text: string): void {
      const phrase = text || unfinishedText;
      if (phrase !== '') onText(phrase);
      onPartialText('');
    }

    const outcome = await dictation
      .runDictation(language, { onStart: () => setIsListening(true), onPartialText, onFinalText }, signal)
      .catch(() => 'failed' as const);
    // An interrupted recognizer never finishes its last phrase.
    onFinalText(unfinishedText);
    activeRun.current = null;
    setIsListening(false);
    setProblem(outcome === 'finished' ? null : outcome);
    if (outcome === 'denied') microphoneDenial.refresh();
  }

  function startDictation(): void {
    if (activeRun.current !== null) return;
    const controller = new AbortController();
    activeRun.current = { controller, completion: runDictation(controller.signal) };
  }

  /** Resolves after the last call to onText. */
  async function stopDictation(): Promise<void> {
    activeRun.current?.controller.abort();
    await activeRun.current?.completion;
  }

  useStopWhenHidden(isListening, () => void stopDictation());
  // The screen can close before listening has started.
  useEffect(() => () => activeRun.current?.controller.abort(), []);

  return {
    /** Hide the dictation button while this is false. */
    isAvailable: !microphoneDenial.isDenied,
    isListening,
    partialText,
    /** Show it with MicrophoneProblemSheet. */
    problem,
    dismissProblem: () => setProblem(null),
    startDictation,
    stopDictation,
  };
}
