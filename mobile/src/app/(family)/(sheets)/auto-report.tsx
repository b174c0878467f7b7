export { AutoReportRoute as default } from '@/features/reports/auto-report-route';
