export { RejectedRoute as default } from '@/features/sync/rejected-route';
