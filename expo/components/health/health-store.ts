import { Platform } from 'react-native';

/** Selects the texts that name this platform's health store. */
export const HEALTH_STORE = Platform.OS === 'android' ? 'healthConnect' : 'appleHealth';
