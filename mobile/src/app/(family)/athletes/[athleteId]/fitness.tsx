export { FitnessRoute as default } from '@/features/fitness/fitness-route';
