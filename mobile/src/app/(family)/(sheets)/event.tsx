export { EventRoute as default } from '@/features/schedule/event-route';
