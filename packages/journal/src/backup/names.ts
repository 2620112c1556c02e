export const snapshotsFolder = (accountId: string): string => `${accountId}/snapshots`;

export const manifestName = (accountId: string, installId: string, generation: number): string =>
  `${snapshotsFolder(accountId)}/${installId}.${generation}.json`;

export const installFolder = (accountId: string, installId: string): string =>
  `${accountId}/${installId}`;

/** An install's first file. Newer ones can outlive a deletion that was made while it was offline. */
export const markerName = (accountId: string, installId: string): string =>
  `${installFolder(accountId, installId)}/install.txt`;
