export { InviteFamilyScreen as default } from '@/features/family/invite-family-screen';
