export { AddCalendarScreen as default } from '@/features/calendars/add-calendar-screen';
