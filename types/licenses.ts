/** One licence text and the packages that it applies to. */
export interface LicenseNotice {
  packageNames: string[];
  /** SPDX expression. */
  license: string;
  text: string;
}
