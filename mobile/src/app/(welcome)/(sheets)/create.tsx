export { CreateFamilyScreen as default } from '@/features/welcome/create-family-screen';
