/** Only a browser has such rules. */
export const isCrossOriginRefusal: (url: string) => Promise<boolean> = async () => false;
