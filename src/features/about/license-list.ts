export interface PackageLicense {
  name: string;
  /** An SPDX expression. */
  license: string;
  copyright: string;
  /** An index into `LicenseList.texts`. */
  textIndex: number;
}

interface LicenseList {
  packages: PackageLicense[];
  texts: string[];
}

/** Loads the output of scripts/build-license-list.ts at its first use. */
export function loadLicenseList(): LicenseList {
  return require("@assets/licenses.json");
}
