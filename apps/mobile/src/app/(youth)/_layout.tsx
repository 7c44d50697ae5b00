export { PrivateLayout as default } from '../../root/stack-layouts';

export const unstable_settings = { anchor: '(tabs)' };
