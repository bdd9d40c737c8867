export { HiddenMovementsScreen as default } from '@/components/settings/HiddenMovementsScreen';
