export { TeamsScreen as default } from '@/features/teams/teams-screen';
