export { CalendarScreen as default } from '../../features/journal/calendar/calendar-screen';
