import { convertFromMetric, convertToMetric } from '../units/units';

const INCHES_PER_FOOT = 12;

interface FeetAndInches {
  feet: number;
  inches: number;
}

/** Rounds to 0.1 in before splitting, so that 182.8 cm is 6 ft 0 in and not 5 ft 12 in. */
export function convertToFeetAndInches(heightCm: number): FeetAndInches {
  const totalTenths = Math.round(convertFromMetric(heightCm, 'in') * 10);
  const tenthsPerFoot = INCHES_PER_FOOT * 10;
  return {
    feet: Math.floor(totalTenths / tenthsPerFoot),
    inches: (totalTenths % tenthsPerFoot) / 10,
  };
}

export function convertFromFeetAndInches({ feet, inches }: FeetAndInches): number {
  return convertToMetric(feet * INCHES_PER_FOOT + inches, 'in');
}
