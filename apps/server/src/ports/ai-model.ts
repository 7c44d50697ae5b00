export interface AiModel {}
