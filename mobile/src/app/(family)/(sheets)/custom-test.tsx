export { CustomTestFormScreen as default } from '@/features/fitness-tests/custom-test-form';
