const USUAL_SIZE = 16;

/** Sizes are in pixels, which ignore the browser's text size setting unless the app applies it. */
export const pageTextScale: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;
