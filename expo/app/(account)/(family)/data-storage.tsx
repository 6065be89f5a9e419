export { DataStorageScreen as default } from '@/components/legal/DataStorageScreen';
