export { DeleteFamilyRoute as default } from '@/features/family/delete-family-route';
