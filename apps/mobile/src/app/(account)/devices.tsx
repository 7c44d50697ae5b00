export { DevicesScreen as default } from '../../features/app-lock/devices-screen';
