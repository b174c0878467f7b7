export { WorkoutRoute as default } from '@/features/fitness/workout-route';
