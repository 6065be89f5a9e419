export { EditMeasurementScreen as default } from '@/components/measurements/EditMeasurementScreen';
