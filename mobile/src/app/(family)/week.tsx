export { WeekScreen as default } from '@/features/week/week-screen';
