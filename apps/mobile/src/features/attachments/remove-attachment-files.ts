import type { Ports } from '../../ports/ports';

export async function removeAttachmentFiles(_ports: Ports, _userId: string): Promise<void> {}
