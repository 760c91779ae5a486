/** A fault in the sources or our data. Its message is all that the person building needs. */
export class ContentError extends Error {}
