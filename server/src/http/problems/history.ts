export const HISTORY_PROBLEMS = {
  date_range_reversed: { status: 400, title: 'The end of the date range is before its start' },
  device_has_no_metrics: { status: 409, title: 'The device reports no metrics' },
  export_too_large: { status: 422, title: 'The export exceeds the size limit' },
  too_many_exports: { status: 429, title: 'Too many exports are in progress' },
} as const;
