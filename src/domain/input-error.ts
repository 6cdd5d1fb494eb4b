/** Input that can be refused only while it is being saved. `userMessage` tells the user what to change. */
export class InputError extends Error {
  override readonly name = "InputError";

  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
  }
}
