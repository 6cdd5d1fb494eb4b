import { createDateIdeasTask, createPhotoLabelsTask } from "./tasks";

const ideasSchema = createDateIdeasTask("").replySchema;
const labelsSchema = createPhotoLabelsTask("").replySchema;

it("reduces a reply to plain text", () => {
  const ideas = [{ title: " **Picnic**\u202e ", description: "Bring\n\u0000cheese" }];
  expect(ideasSchema.parse({ ideas })).toEqual([{ title: "Picnic", description: "Bring cheese" }]);
});

it.each([
  ["no ideas", []],
  ["an empty title", [{ title: " ", description: "Bring cheese" }]],
  ["an overlong description", [{ title: "Picnic", description: "x".repeat(801) }]],
])("rejects a reply with %s", (_case, ideas) => {
  expect(ideasSchema.safeParse({ ideas }).success).toBe(false);
});

it.each([
  "Beach body",
  "Total hottie",
  "Looks like Zendaya",
  "25 years old",
  "10/10",
  "",
  "x".repeat(41),
  "Sunset",
])("drops the label %j beside Sunset", (label) => {
  expect(labelsSchema.parse({ labels: ["Sunset", label] })).toEqual(["Sunset"]);
});

it("keeps at most four labels", () => {
  expect(labelsSchema.parse({ labels: [..."abcdef"] })).toEqual([..."abcd"]);
});
