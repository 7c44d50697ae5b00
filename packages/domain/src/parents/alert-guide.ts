/** What a parent does after a check-in alert, in order. The text is under guide.steps in consent-message.json. */
export const ALERT_GUIDE_STEPS = ['reach', 'listen', 'ask', 'stay', 'followUp'] as const;
