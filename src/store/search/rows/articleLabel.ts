/** The columns of an ArticleLabel, from `article` joined to `document`. */
export const LABEL_COLUMNS = `article.id, short_title AS documentTitle, document.type AS documentType, number,
  number_label AS numberLabel, label_en AS labelEn, heading, heading_en AS headingEn`;
