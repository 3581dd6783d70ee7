/** The server answered, and the answer was not the file. */
export class BadAnswer extends Error {}
