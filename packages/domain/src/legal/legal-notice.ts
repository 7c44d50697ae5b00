export const LEGAL_NOTICE_NAMES = ['privacy', 'terms', 'crisis-protocol'] as const;
export type LegalNoticeName = (typeof LEGAL_NOTICE_NAMES)[number];

/** The phone and the server both show each page at /legal/<name>. */
export const LEGAL_PAGE_NAMES = [...LEGAL_NOTICE_NAMES, 'licenses'] as const;
export type LegalPageName = (typeof LEGAL_PAGE_NAMES)[number];

/** The shape of a notice in locales/<language>/legal-notices.json. Each line of a body is a paragraph. */
export interface LegalNotice {
  title: string;
  introduction: string;
  summary: Record<string, string>;
  sections: Record<string, { title: string; body: string }>;
}
