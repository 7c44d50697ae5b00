export { PublicLayout as default } from '../../root/stack-layouts';
