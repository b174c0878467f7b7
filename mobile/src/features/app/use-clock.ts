export { useNow, useToday } from '@/services/use-clock';
