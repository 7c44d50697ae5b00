export { ParentDashboardScreen as default } from '../../features/parents/parent-dashboard-screen';
