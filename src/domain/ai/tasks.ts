// Everything that an AI request says is built here. docs/privacy.md lists the same fields.
import { z } from "zod";

import { filterPhotoLabels, MAX_PHOTO_LABEL_COUNT } from "../photo-label";
import { formatZodiacSign, type ZodiacSign } from "../zodiac";
import type { AiFeature } from "./settings";

export interface AiTask<Reply = unknown> {
  feature: AiFeature;
  /** Constant for the feature. */
  instructions: string;
  /** All that the request takes from the journal. */
  input: { type: "text"; text: string } | { type: "image"; jpegBase64: string };
  /** Its input type is sent as a JSON Schema. Bounds are refinements, because Anthropic rejects those keywords. */
  replySchema: z.ZodType<Reply>;
}

export function createJpegDataUrl(jpegBase64: string): string {
  return `data:image/jpeg;base64,${jpegBase64}`;
}

/** Returns one line, without control characters, direction overrides or Markdown emphasis. */
function toPlainText(text: string): string {
  return text
    .replace(/[*`\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

function createTextSchema(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .transform(toPlainText)
    .refine((text) => text !== "" && text.length <= maxLength);
}

const titleSchema = createTextSchema(120);
const paragraphSchema = createTextSchema(800);

const astroReadingSchema = z.strictObject({
  headline: titleSchema,
  summary: paragraphSchema,
  strength: paragraphSchema,
  challenge: paragraphSchema,
  tip: paragraphSchema,
});
export type AstroReading = z.infer<typeof astroReadingSchema>;

export function createAstroTask(ownSign: ZodiacSign, otherSign: ZodiacSign): AiTask<AstroReading> {
  return {
    feature: "astro-compatibility",
    instructions:
      "Write a warm, playful astrology reading for two people who are dating. Address me as “you” and assume no " +
      "genders. Give a headline of up to 6 words, a two-sentence summary, and one sentence each for a strength, " +
      "a challenge and a tip. Use plain text.",
    input: {
      type: "text",
      text: `My sign: ${formatZodiacSign(ownSign)}\nTheir sign: ${formatZodiacSign(otherSign)}`,
    },
    replySchema: astroReadingSchema,
  };
}

const DATE_IDEA_COUNT = 3;

const dateIdeaSchema = z.strictObject({ title: titleSchema, description: paragraphSchema });
export type DateIdea = z.infer<typeof dateIdeaSchema>;

export function createDateIdeasTask(notesSummary: string): AiTask<DateIdea[]> {
  return {
    feature: "date-ideas",
    instructions:
      `Suggest ${DATE_IDEA_COUNT} ideas for my next date, based on my notes from past dates with this person, ` +
      "newest first. Give each a title of up to 6 words and a description of one or two sentences. Words in " +
      "square brackets were removed for privacy: never repeat or guess them. Use plain text.",
    input: { type: "text", text: notesSummary || "No notes yet." },
    replySchema: z
      .strictObject({ ideas: z.array(dateIdeaSchema) })
      .transform(({ ideas }) => ideas.slice(0, DATE_IDEA_COUNT))
      .refine((ideas) => ideas.length > 0),
  };
}

/** Enough to recognize a scene: 1024 × 768. */
export const MAX_AI_PHOTO_PIXEL_COUNT = 786_432;

export function createPhotoLabelsTask(jpegBase64: string): AiTask<string[]> {
  return {
    feature: "photo-labels",
    instructions:
      `Give this photo up to ${MAX_PHOTO_LABEL_COUNT} playful labels of 1 to 3 words each, about the scene or the ` +
      "activity, such as “Golden hour” or “Pasta night”. Never describe or judge anyone's body or looks. Never " +
      "guess who anyone is, or their age, gender, ethnicity or any other trait, and never repeat a name shown " +
      "in the photo. If nothing fits, give no labels. Use plain text.",
    input: { type: "image", jpegBase64 },
    replySchema: z
      .strictObject({ labels: z.array(z.string()) })
      .transform(({ labels }) => filterPhotoLabels(labels.map(toPlainText))),
  };
}
