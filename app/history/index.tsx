export { HistoryScreen as default } from '@/components/progress/HistoryScreen';
