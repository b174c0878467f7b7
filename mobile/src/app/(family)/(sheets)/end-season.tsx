export { EndSeasonScreen as default } from '@/features/teams/end-season-screen';
