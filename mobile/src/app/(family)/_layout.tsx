export { FamilyLayout as default } from '@/features/app/family-layout';

export const unstable_settings = { anchor: 'index' };
