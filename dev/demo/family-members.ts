import type { Sex } from '@miska/core/profiles/profile';

export interface FamilyMember {
  name: string;
  ageYears: number;
  sex: Sex;
  heightCm: number;
  weightKg: number;
  monthlyChangeKg: number;
  /** `null` for a member who does not measure it. */
  waistCm: number | null;
  kcal: number;
  waterMl: number;
}

export const FAMILY_MEMBERS: FamilyMember[] = [
  {
    name: 'Mum',
    ageYears: 37,
    sex: 'f',
    heightCm: 168,
    weightKg: 66,
    monthlyChangeKg: -1,
    waistCm: 76,
    kcal: 1900,
    waterMl: 1600,
  },
  {
    name: 'Dad',
    ageYears: 39,
    sex: 'm',
    heightCm: 181,
    weightKg: 84,
    monthlyChangeKg: -0.7,
    waistCm: 92,
    kcal: 2450,
    waterMl: 2000,
  },
  {
    name: 'Son',
    ageYears: 12,
    sex: 'm',
    heightCm: 150,
    weightKg: 41,
    monthlyChangeKg: 0.4,
    waistCm: null,
    kcal: 2200,
    waterMl: 1800,
  },
  {
    name: 'Junior',
    ageYears: 7,
    sex: 'f',
    heightCm: 122,
    weightKg: 23,
    monthlyChangeKg: 0.2,
    waistCm: null,
    kcal: 1600,
    waterMl: 1200,
  },
  {
    name: 'Gran',
    ageYears: 66,
    sex: 'f',
    heightCm: 162,
    weightKg: 70,
    monthlyChangeKg: 0,
    waistCm: 84,
    kcal: 1700,
    waterMl: 1600,
  },
  {
    name: 'Pop',
    ageYears: 68,
    sex: 'm',
    heightCm: 175,
    weightKg: 80,
    monthlyChangeKg: -0.3,
    waistCm: 96,
    kcal: 2100,
    waterMl: 2000,
  },
  {
    name: 'Aunt',
    ageYears: 33,
    sex: 'f',
    heightCm: 171,
    weightKg: 62,
    monthlyChangeKg: 0.2,
    waistCm: 71,
    kcal: 2100,
    waterMl: 1600,
  },
  {
    name: 'Uncle',
    ageYears: 35,
    sex: 'm',
    heightCm: 186,
    weightKg: 90,
    monthlyChangeKg: 0.5,
    waistCm: 94,
    kcal: 2900,
    waterMl: 2000,
  },
];
