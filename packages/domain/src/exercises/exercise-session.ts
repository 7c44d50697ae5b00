/** The completion time is the createdAt of the enclosing sync record. */
export interface ExerciseSession {
  exerciseId: string;
  seconds: number;
}
