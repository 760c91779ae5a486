DELETE FROM link_list;
DELETE FROM link_count;

WITH
  -- The section that stands for a whole case or knowledge point.
  gist AS (
    SELECT document_id, article.id, min(article.position)
    FROM article JOIN document ON document.id = document_id
    WHERE type = 'knowledge' OR type = 'case' AND number_label LIKE '%要点'
    GROUP BY document_id
  ),
  -- The most direct first, a mere mention after them and a transitional rule last. Among equals,
  -- what names the article itself comes first, then the Library's order.
  edge AS (
    SELECT link.*, document.type, source.document_id AS from_document,
           target.document_id AS to_document, source.position AS from_position,
           row_number() OVER (
             ORDER BY transitional, directness NULLS LAST, earlier_law, origin = 'editorial',
                      source.position, target.position
           ) AS rank
    FROM link
    JOIN article source ON source.id = from_id
    JOIN article target ON target.id = to_id
    JOIN document ON document.id = source.document_id
  ),
  listed (type, list) AS (
    VALUES ('interpretation', 'interpretations'), ('minutes', 'minutes'), ('regulation', 'laws')
  ),
  entry (article_id, list, other_id, shown_id, rank) AS (
    SELECT to_id, list, from_id, from_id, rank
    FROM edge JOIN listed USING (type) WHERE from_document != to_document
    UNION ALL
    -- A case or knowledge point may name an article in several sections, and is listed once.
    SELECT to_id, iif(type = 'case', 'cases', 'knowledge'), from_id, gist.id, min(rank)
    FROM edge JOIN gist ON gist.document_id = from_document GROUP BY to_id, from_document
    UNION ALL
    SELECT to_id, 'referencedBy', from_id, from_id, from_position FROM edge WHERE origin = 'text'
    UNION ALL
    SELECT from_id, 'cites', to_id, to_id, rank FROM edge
  )
INSERT INTO link_list
SELECT article_id, list, row_number() OVER (PARTITION BY article_id, list ORDER BY rank) - 1,
       other_id, shown_id
FROM entry;

INSERT INTO link_count
SELECT document_id, article_id, json_group_object(list, total)
FROM (
  SELECT article_id, list, count(*) AS total FROM link_list GROUP BY article_id, list
  UNION ALL
  SELECT old_id, 'successors', count(new_id) FROM successor GROUP BY old_id
  UNION ALL
  SELECT new_id, 'predecessors', count(*) FROM successor GROUP BY new_id
)
JOIN article ON article.id = article_id
GROUP BY article_id;
