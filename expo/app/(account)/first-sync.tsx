export { FirstSyncScreen as default } from '@/components/sync/FirstSyncScreen';
