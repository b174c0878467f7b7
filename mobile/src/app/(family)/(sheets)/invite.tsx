export { SendInviteScreen as default } from '@/features/family/send-invite-screen';
