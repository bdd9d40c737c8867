export { TermsScreen as default } from '@/components/paywall/TermsScreen';
