export { HelpLayout as default } from '../../root/stack-layouts';
