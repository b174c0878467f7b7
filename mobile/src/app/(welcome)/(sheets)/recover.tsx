export { RecoverScreen as default } from '@/features/welcome/recover-screen';
