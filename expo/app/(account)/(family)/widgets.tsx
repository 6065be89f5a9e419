export { WidgetGuideScreen as default } from '@/components/settings/WidgetGuideScreen';
