/** A file that leaves the app. */
export type OutgoingFile = { name: string; mimeType: string; text: string };
