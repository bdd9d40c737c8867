export { WeightEntriesScreen as default } from '@/components/weight/WeightEntriesScreen';
