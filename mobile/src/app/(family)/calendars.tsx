export { CalendarsRoute as default } from '@/features/calendars/calendars-route';
