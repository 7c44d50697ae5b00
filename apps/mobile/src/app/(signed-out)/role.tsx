export { RoleScreen as default } from '../../features/supporters/role-screen';
