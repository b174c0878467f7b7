export { TestScreen as default } from '@/features/fitness-tests/test-screen';
