/** Something that whoever runs the server can put right. Its message is printed alone, as one line. */
export class OperatorError extends Error {}
