export { RejectedScreen as default } from '@/features/sync/rejected-screen';
