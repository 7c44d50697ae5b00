export { GroundingScreen as default } from '../../features/exercises/grounding-screen';
