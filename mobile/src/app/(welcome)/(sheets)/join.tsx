export { JoinFamilyRoute as default } from '@/features/welcome/join-route';
