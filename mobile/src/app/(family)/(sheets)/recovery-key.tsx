export { RecoveryKeyScreen as default } from '@/features/family/recovery-key-screen';
