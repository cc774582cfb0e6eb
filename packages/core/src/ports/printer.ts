export interface PageLayout {
  widthPt: number;
  heightPt: number;
  marginsPt: { top: number; right: number; bottom: number; left: number };
}

export interface Printer {
  /**
   * Renders self-contained HTML and returns the URI of a temporary PDF. The HTML has no `@page`
   * rule, because each print engine takes its margins in a different way.
   */
  printToFile(html: string, layout: PageLayout): Promise<string>;
}
