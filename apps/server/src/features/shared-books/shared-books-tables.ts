export interface SharedBooksTables {}
