import type { ArticleLabel } from '../types';

/** Each field of an ArticleLabel, from `article`. */
export const LABEL_FIELDS: Record<keyof ArticleLabel, string> = {
  id: 'article.id',
  number: 'number',
  numberLabel: 'number_label',
  labelEn: 'label_en',
  heading: 'heading',
  headingEn: 'heading_en',
  hasOfficialHeading: 'has_official_heading',
  notice: 'notice',
};

export const LABEL_COLUMNS = Object.entries(LABEL_FIELDS)
  .map(([field, column]) => `${column} AS ${field}`)
  .join(', ');
