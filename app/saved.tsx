export { SavedSessionsScreen as default } from '@/components/coach/SavedSessionsScreen';
