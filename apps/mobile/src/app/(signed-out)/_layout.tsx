export { StackLayout as default } from '../../root/stack-layouts';

export const unstable_settings = { anchor: 'welcome' };
