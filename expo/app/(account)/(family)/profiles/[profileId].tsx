export { EditProfileScreen as default } from '@/components/profiles/EditProfileScreen';
