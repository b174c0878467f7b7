export { SidelineScreen as default } from '@/features/sideline/sideline-screen';
