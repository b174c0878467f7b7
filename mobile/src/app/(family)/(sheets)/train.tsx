export { TrainingScreen as default } from '@/features/training/training-screen';
