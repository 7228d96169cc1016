import { DOCUMENT_SIDES, type DocumentType } from '@ekraah/core/verification';
import type { TFunction } from 'i18next';

/** "ID, back", or only "Licence" for a document with one side. */
export function describeDocumentSide(
  t: TFunction<'console'>,
  type: DocumentType,
  sideIndex: number | null,
): string {
  const document = t(`documents.types.${type}`);
  const sides = DOCUMENT_SIDES[type];
  const side = sides.length > 1 && sideIndex !== null && sides[sideIndex];
  return side ? t(`documents.sides.${side}`, { document }) : document;
}
