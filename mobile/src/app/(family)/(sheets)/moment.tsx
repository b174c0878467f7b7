export { MomentFormScreen as default } from '@/features/videos/moment-form-screen';
