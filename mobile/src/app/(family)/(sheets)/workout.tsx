export { WorkoutScreen as default } from '@/features/fitness/workout-screen';
