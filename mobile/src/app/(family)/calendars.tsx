export { CalendarsScreen as default } from '@/features/calendars/calendars-screen';
