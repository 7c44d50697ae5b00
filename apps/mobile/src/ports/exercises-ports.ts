export interface ExercisesPorts {}
