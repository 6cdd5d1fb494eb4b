import { z } from "zod";

import { idSchema } from "./fields";

export const photoLabelFieldsSchema = z.object({
  profileId: idSchema,
  mediaId: idSchema,
  text: z.string().min(1).max(40),
});
