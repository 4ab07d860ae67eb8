export const LEGAL_DOCUMENT_NAMES = ['privacy', 'terms'] as const;
export type LegalDocumentName = (typeof LEGAL_DOCUMENT_NAMES)[number];

export interface LegalDocument {
  title: string;
  introduction: string;
  sections: { heading: string; paragraphs: string[] }[];
}

/** The server's page and the app's route have the same path. */
export function buildLegalPath(name: LegalDocumentName): string {
  return `/legal/${name}`;
}
