export { CoachScreen as default } from '@/features/reports/coach-screen';
