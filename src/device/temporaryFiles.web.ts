export function discardFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** A page's temporary files live in memory and go with it. */
export function sweepTemporaryFiles(): void {}
