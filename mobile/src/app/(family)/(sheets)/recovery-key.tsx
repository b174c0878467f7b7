export { RecoveryKeyRoute as default } from '@/features/family/recovery-key-route';
