export { ExamDatesScreen as default } from '../../features/exercises/exam-dates/exam-dates-screen';
