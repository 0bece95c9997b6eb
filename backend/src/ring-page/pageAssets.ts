/** The compiled sources of every page. Plain JSON, so that the build can write it to a file. */
export interface PageAssets {
  /** Eta template sources, by file name without the extension. */
  templates: Record<string, string>;
  visitorScript: string;
  visitorStyles: string;
  articleStyles: string;
}
