export { FamilyRoute as default } from '@/features/family/family-route';
