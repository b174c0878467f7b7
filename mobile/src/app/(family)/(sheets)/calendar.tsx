export { EditCalendarScreen as default } from '@/features/calendars/edit-calendar-screen';
