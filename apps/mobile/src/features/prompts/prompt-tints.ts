import type { PromptTheme } from '@wellness/domain';
import type { Tint } from '../../ui/colors';

export const TINT_BY_PROMPT_THEME: Record<PromptTheme, Tint> = {
  pressure: 'breathing',
  people: 'cbt',
  smallJoys: 'study',
  me: 'relaxation',
  future: 'grounding',
};
