export { RedoOnboardingScreen as default } from '@/components/settings/RedoOnboardingScreen';
