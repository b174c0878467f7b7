export { NameRoute as default } from '@/features/family/name-route';
