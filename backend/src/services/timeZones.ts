export {
  getInstantOfLocalTime,
  getLocalDate,
  getLocalDateTime,
  getRangeOfDates,
  getUtcOffsetMinutes,
} from '@crewstamp/core/office';
