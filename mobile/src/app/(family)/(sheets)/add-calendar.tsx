export { AddCalendarRoute as default } from '@/features/calendars/add-calendar-route';
