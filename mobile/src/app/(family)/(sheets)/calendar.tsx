export { CalendarRoute as default } from '@/features/calendars/calendar-route';
