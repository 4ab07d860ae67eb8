export interface UserDataServices {}
