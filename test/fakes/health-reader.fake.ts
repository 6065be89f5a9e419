import { listDates, type LocalDate } from '@miska/core/calendar/local-date';
import type { HealthDaily } from '@miska/core/health/health-daily';

import { createHealthReadResult, type HealthReader } from '@/services/health/health-reader';

type HealthAccess = 'granted' | 'denied' | 'locked';

export interface FakeHealthReader extends HealthReader {
  /** Until this is called, access is undetermined and `requestAccess` grants it. */
  setAccess(access: HealthAccess): void;
  /** Replaces the store's content. Other dates have no data. */
  setDays(days: HealthDaily[]): void;
}

function createDefaultDay(date: LocalDate): HealthDaily {
  return { date, steps: 8200, activeKcal: 400, sleepMinutes: 450 };
}

function createEmptyDay(date: LocalDate): HealthDaily {
  return { date, steps: null, activeKcal: null, sleepMinutes: null };
}

export function createFakeHealthReader(createDay = createDefaultDay): FakeHealthReader {
  let access: HealthAccess | null = null;
  let readDay = createDay;

  return {
    async requestAccess() {
      access ??= 'granted';
    },
    async readDays(range) {
      if (access === 'granted') {
        return createHealthReadResult(listDates(range).map(readDay));
      }
      return { status: access === 'locked' ? 'locked' : 'notConnected' };
    },
    setAccess(value) {
      access = value;
    },
    setDays(days) {
      readDay = (date) => days.find((day) => day.date === date) ?? createEmptyDay(date);
    },
  };
}
