export { AddMeasurementScreen as default } from '@/components/measurements/AddMeasurementScreen';
