export { TestDetailScreen as default } from '@/features/fitness-tests/test-detail-screen';
