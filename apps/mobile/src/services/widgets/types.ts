export interface WidgetsServices {}
