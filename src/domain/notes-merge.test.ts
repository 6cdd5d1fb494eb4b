import { MAX_NOTES_LENGTH } from "./fields";
import { mergeNotes } from "./notes-merge";

it("refuses to merge notes that would not fit, and says how much to remove", () => {
  const versions = { initial: "", edited: "x".repeat(MAX_NOTES_LENGTH), stored: "From the tablet" };

  expect(() => mergeNotes(versions)).toThrow(
    expect.objectContaining({ userMessage: expect.stringContaining("Remove 17 characters") }),
  );
});
