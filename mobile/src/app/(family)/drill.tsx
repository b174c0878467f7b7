export { DrillScreen as default } from '@/features/training/drill-screen';
