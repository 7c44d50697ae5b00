/** The product name. It is never translated. */
export const APP_NAME = 'Teen Mental Wellness';
