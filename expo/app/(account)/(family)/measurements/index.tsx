export { MeasurementsScreen as default } from '@/components/measurements/MeasurementsScreen';
