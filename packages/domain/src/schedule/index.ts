export { localDayOf, startOfLocalDay, type LocalDay } from './local-day';
export { dueDayOf, isReviewed, memoryAfter } from './schedule';
