export { SafetyPlanScreen as default } from '../../features/safety-plan/safety-plan-screen';
