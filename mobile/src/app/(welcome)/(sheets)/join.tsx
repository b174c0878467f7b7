export { JoinFamilyScreen as default } from '@/features/welcome/join-family-screen';
