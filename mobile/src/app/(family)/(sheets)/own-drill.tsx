export { OwnDrillScreen as default } from '@/features/training/own-drill-screen';
