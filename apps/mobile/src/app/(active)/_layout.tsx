export { PrivateLayout as default } from '../../root/stack-layouts';
