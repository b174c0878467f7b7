export { RecoverRoute as default } from '@/features/welcome/recover-route';
