const SAMPLE_REPLIES = [
  {
    headline: "A slow burn with real warmth",
    summary:
      "One of you brings the spark and the other knows how to keep it going. You move at different speeds, and that is most of the fun.",
    strength: "You make each other feel noticed, and you rarely run out of things to say.",
    challenge: "You both like to be right, so a small disagreement can outstay its welcome.",
    tip: "Take turns choosing the plan, and leave one evening entirely unplanned.",
  },
  {
    ideas: [
      {
        title: "Make fresh pasta together",
        description: "Your best evenings involve a long dinner. Take a class, then eat what you rolled.",
      },
      {
        title: "Bookshop swap and coffee",
        description: "Twenty minutes to pick a book for each other, then defend your choice over cake.",
      },
      {
        title: "Sunset walk with a thermos",
        description: "Somewhere with a view, something hot to drink, and nowhere to be afterward.",
      },
    ],
  },
  { labels: ["Golden hour", "Pastel mood", "Weekend energy"] },
];

/** Returns the JSON text of the sample that has `replyFields`. */
export function getSampleReply(replyFields: string[]): string {
  const reply = SAMPLE_REPLIES.find((sample) => replyFields.every((field) => field in sample));
  if (!reply) throw new Error(`No sample reply has the fields ${replyFields.join(", ")}`);
  return JSON.stringify(reply);
}
