export interface TimetableTables {}
