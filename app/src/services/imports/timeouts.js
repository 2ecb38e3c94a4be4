/** To preview or start an import, the server reads the whole file, and may first have to finish someone's PDF. */
export const READING_MS = 90_000;
