export interface EssayPorts {}
