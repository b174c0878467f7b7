export { ProfileFormScreen as default } from '@/features/profile/profile-form-screen';
