export { LogMealScreen as default } from '@/components/log-meal/LogMealScreen';
