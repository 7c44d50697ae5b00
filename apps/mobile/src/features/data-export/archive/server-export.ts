import type { ExportPage, ExportSection } from '@wellness/domain';
import type { ApiClient } from '../../../data/api/api-client';
import { hasErrorCode } from '../../../data/api/api-error';

export interface ServerExport {
  missingSections: ExportSection[];
  /** Calls consumeItems for each page. A section that cannot be read whole is added to missingSections. */
  readSection(section: ExportSection, consumeItems: (items: unknown[]) => Promise<void>): Promise<void>;
}

/** Without the server, the export continues with what the phone holds. A refusal, such as a wrong PIN, ends it. */
function ignoreOutage(error: unknown): null {
  if (hasErrorCode(error, 'network_unavailable', 'service_unavailable', 'internal_error')) return null;
  throw error;
}

export async function startServerExport(apiClient: ApiClient, pin: string | null): Promise<ServerExport> {
  const authorization = await apiClient.request('POST /v1/exports', { body: { pin } }).catch(ignoreOutage);
  const missingSections: ExportSection[] = [];

  async function fetchPage(section: ExportSection, cursor: string | null): Promise<ExportPage | null> {
    if (authorization === null) return null;
    return apiClient
      .request('POST /v1/exports/pages', { body: { ...authorization, section, cursor } })
      .catch(ignoreOutage);
  }

  return {
    missingSections,
    async readSection(section, consumeItems) {
      let page = await fetchPage(section, null);
      while (page !== null) {
        await consumeItems(page.items);
        if (page.nextCursor === null) return;
        page = await fetchPage(section, page.nextCursor);
      }
      missingSections.push(section);
    },
  };
}
