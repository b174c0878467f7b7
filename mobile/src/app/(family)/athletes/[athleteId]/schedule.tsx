export { ScheduleRoute as default } from '@/features/schedule/schedule-route';
