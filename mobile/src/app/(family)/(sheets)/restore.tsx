export { RestoreRoute as default } from '@/features/backup/restore-route';
