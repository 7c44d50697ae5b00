import type { Ports } from '../../ports/ports';

export async function cancelAllNotifications(_ports: Ports): Promise<void> {}
