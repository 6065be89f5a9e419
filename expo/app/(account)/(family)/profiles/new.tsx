export { AddProfileScreen as default } from '@/components/profiles/AddProfileScreen';
