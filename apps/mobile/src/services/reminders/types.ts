export interface RemindersServices {}
