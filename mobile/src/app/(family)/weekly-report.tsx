export { WeeklyReportScreen as default } from '@/features/reports/weekly-report-screen';
