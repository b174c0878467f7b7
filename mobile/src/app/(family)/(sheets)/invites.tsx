export { InvitesScreen as default } from '@/features/family/invites-screen';
