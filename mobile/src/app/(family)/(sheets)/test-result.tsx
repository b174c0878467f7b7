export { ResultFormScreen as default } from '@/features/fitness-tests/result-form';
