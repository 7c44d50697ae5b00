export { ExerciseScreen as default } from '../../../features/exercises/exercise-screen';
