export { EditSafetyPlanScreen as default } from '../../features/safety-plan/edit-safety-plan-screen';
