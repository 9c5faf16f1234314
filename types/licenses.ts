/** One licence text and the packages that it applies to. */
export interface LicenseNotice {
  packageNames: string[];
  /** SPDX expression. */
  license: string;
  /** Separate strings, so that the bytecode stores a paragraph that licences share only once. */
  paragraphs: string[];
}
