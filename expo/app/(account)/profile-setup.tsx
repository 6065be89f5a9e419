export { ProfileSetupScreen as default } from '@/components/profiles/ProfileSetupScreen';
