export { NameScreen as default } from '@/features/family/name-screen';
