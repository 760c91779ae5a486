import type { ArticleLabel } from '../types';

/** Each field of an ArticleLabel, from `article` joined to `document`. */
export const LABEL_FIELDS: Record<keyof ArticleLabel, string> = {
  id: 'article.id',
  documentTitle: 'short_title',
  documentTitleEn: 'short_title_en',
  documentType: 'document.type',
  number: 'number',
  numberLabel: 'number_label',
  labelEn: 'label_en',
  heading: 'heading',
  headingEn: 'heading_en',
  hasOfficialHeading: 'has_official_heading',
  hasRepealNotice: "coalesce(notice ->> 'repealed', 0)",
};

export const LABEL_COLUMNS = Object.entries(LABEL_FIELDS)
  .map(([field, column]) => `${column} AS ${field}`)
  .join(', ');
