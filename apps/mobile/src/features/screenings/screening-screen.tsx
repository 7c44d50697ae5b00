import { isScreeningTool, type ScreeningTool } from '@wellness/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NotFoundScreen } from '../failures/not-found-screen';
import { Introduction } from './introduction';
import { Questionnaire } from './questionnaire';
import type { ScreeningDraft } from './screening-draft';

/** Both steps share one route, so no link can skip the introduction and its alert notice. */
function ScreeningFlow({ tool }: { tool: ScreeningTool }) {
  const [initialDraft, setInitialDraft] = useState<ScreeningDraft | null>(null);
  if (initialDraft === null) return <Introduction tool={tool} onStart={setInitialDraft} />;
  return <Questionnaire tool={tool} initialDraft={initialDraft} onReturnToIntroduction={() => setInitialDraft(null)} />;
}

export function ScreeningScreen() {
  const { tool } = useLocalSearchParams();
  return isScreeningTool(tool) ? <ScreeningFlow key={tool} tool={tool} /> : <NotFoundScreen />;
}
