export { ReportsRoute as default } from '@/features/reports/reports-route';
