import { artworkColors, colorsByScheme } from '../../../ui/colors';

const colors = colorsByScheme.light;

export const SUMMARY_CSS = `
  .dense { zoom: 0.76; }
  header { display: flex; align-items: center; gap: 18px; padding: 16px 24px; border-radius: 22px 22px 22px 6px; background: ${colors.primary}; color: ${colors.onPrimary}; }
  header div { flex: 1; }
  header::after {
    content: ''; width: 30px; height: 30px; margin-right: 8px; border-radius: 7px; transform: rotate(45deg);
    box-sizing: border-box; border: 15px solid;
    border-color: ${artworkColors.marigold} ${artworkColors.teal} ${artworkColors.cream} ${artworkColors.coral};
  }
  h1 { font-size: 26px; line-height: 1.3; }
  h2 { font-size: 17px; color: ${colors.primary}; }
  h3 { font-size: 13px; }
  section { margin-top: 16px; }
  .section-heading { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; margin-bottom: 6px; }

  .message { padding: 12px 20px; font-size: 23px; line-height: 30px; border-radius: 4px; background: ${colors.accentContainer}; }

  .moods { display: flex; gap: 6px; }
  .moods > div { flex: 1; padding: 8px 4px; text-align: center; border-radius: 14px 14px 14px 4px; background: var(--mood-container); }
  .moods .mood-image { width: 32px; height: 32px; margin: 0 auto; }
  .moods .display { font-size: 18px; line-height: 1.3; }
  .bar { height: 5px; margin: 4px 8px 0; border-radius: 3px; background: white; }
  .bar div { height: 100%; border-radius: 3px; background: var(--mood-fill); }

  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { border-top: 1px solid ${colors.border}; }
  th, td { padding: 5px 8px 5px 0; font-size: 13px; font-weight: 400; line-height: 1.35; text-align: left; vertical-align: top; }

  .plan { display: grid; grid-template-columns: 1fr 1fr; gap: 8px 24px; padding: 14px 20px; font-size: 13px; border-radius: 18px 18px 18px 5px; background: ${colors.crisisBackground}; }
  footer { margin-top: 16px; padding-top: 8px; border-top: 1px solid ${colors.border}; }`;
