export { FitnessScreen as default } from '@/features/fitness/fitness-screen';
