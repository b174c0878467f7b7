export { AthleteRoute as default } from '@/features/athletes/athlete-route';
