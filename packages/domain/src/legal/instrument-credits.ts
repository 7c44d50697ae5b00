import type { ScreeningTool } from '../screenings/index.ts';

const PFIZER_NOTICE =
  'Developed by Drs. Robert L. Spitzer, Janet B.W. Williams, Kurt Kroenke and colleagues, with an educational grant from Pfizer Inc. No permission required to reproduce, translate, display or distribute.';

/** Each notice is the rights holder's own wording, so it is not translated. */
export const CREDIT_BY_SCREENING_TOOL: Record<ScreeningTool, { name: string; notice: string }> = {
  phq9: { name: 'PHQ-9', notice: `Patient Health Questionnaire (PHQ-9). ${PFIZER_NOTICE}` },
  gad7: { name: 'GAD-7', notice: `Seven-item anxiety scale (GAD-7). ${PFIZER_NOTICE}` },
  pss10: {
    name: 'PSS-10',
    notice:
      'Perceived Stress Scale (PSS-10). Cohen, Kamarck and Mermelstein (1983); Cohen and Williamson (1988). ©\u00A0Sheldon Cohen.',
  },
  who5: {
    name: 'WHO-5',
    notice:
      'The World Health Organization-Five Well-Being Index (WHO-5). © World Health Organization 2024. Licence: CC BY-NC-SA 3.0 IGO. WHO does not endorse this app.',
  },
  cssrs: {
    name: 'C-SSRS',
    notice:
      'Columbia-Suicide Severity Rating Scale (C-SSRS), Screen Version. Posner, K.; Brent, D.; Lucas, C.; Gould, M.; Stanley, B.; Brown, G.; Fisher, P.; Zelazny, J.; Burke, A.; Oquendo, M.; Mann, J. © 2008 The Research Foundation for Mental Hygiene, Inc.',
  },
};
