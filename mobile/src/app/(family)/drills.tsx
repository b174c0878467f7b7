export { DrillListScreen as default } from '@/features/training/drill-list-screen';
