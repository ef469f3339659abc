export { localDayOf, startOfLocalDay, type LocalDay } from './local-day';
export { dueDayOf, isReviewed, memoryAfter, type Memory } from './schedule';
