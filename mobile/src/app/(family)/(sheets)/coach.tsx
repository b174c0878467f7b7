export { CoachRoute as default } from '@/features/reports/coach-route';
