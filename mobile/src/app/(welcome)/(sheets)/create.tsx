export { CreateFamilyRoute as default } from '@/features/welcome/create-route';
