export { InviteRoute as default } from '@/features/family/invite-route';
