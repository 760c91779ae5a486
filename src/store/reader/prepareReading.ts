import { CODE_ID, documentIdOf } from '../law/ids';
import type { DocumentText } from '../library/documentText';
import { libraryApi } from '../library/libraryApi';
import { linksApi } from '../links/linksApi';
import type { AppThunk } from '../store';

/** Starts to read what a Reader needs to open at this id, so that it need not wait. */
export function prepareReading(id: string): AppThunk<void> {
  return (dispatch) => {
    const documentId = documentIdOf(id);
    void dispatch(libraryApi.util.prefetch('documentText', documentId));
    void dispatch(linksApi.util.prefetch('linkCounts', documentId));
  };
}

/** Reads the Code, which is the longest text and the one most opened, and keeps it. */
export function keepCodeAtHand(): AppThunk<Promise<DocumentText | undefined>> {
  return async (dispatch) => {
    void dispatch(libraryApi.endpoints.outline.initiate(CODE_ID));
    const text = dispatch(libraryApi.endpoints.documentText.initiate(CODE_ID));
    void dispatch(linksApi.endpoints.linkCounts.initiate(CODE_ID));
    return (await text).data;
  };
}
