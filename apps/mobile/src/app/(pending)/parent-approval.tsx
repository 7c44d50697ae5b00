export { ParentApprovalScreen as default } from '../../features/consent/parent-approval-screen';
